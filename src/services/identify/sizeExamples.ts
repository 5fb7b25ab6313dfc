import type { Category, SizeClass } from '../../types/species';

interface SizeExample {
  label: string;
  /** A familiar species of the size class. */
  speciesId: string;
  measure: string;
}

export const SIZE_EXAMPLES: Record<Category, Record<SizeClass, SizeExample>> = {
  mammal: {
    xs: { label: 'Squirrel-sized', speciesId: 'smiths-bush-squirrel', measure: 'Under 2 kg' },
    s: { label: 'Jackal-sized', speciesId: 'black-backed-jackal', measure: '2–20 kg' },
    m: { label: 'Impala-sized', speciesId: 'impala', measure: '20–100 kg' },
    l: { label: 'Zebra-sized', speciesId: 'plains-zebra', measure: '100–450 kg' },
    xl: { label: 'Buffalo or bigger', speciesId: 'african-buffalo', measure: 'Over 450 kg' },
  },
  bird: {
    xs: { label: 'Sparrow-sized', speciesId: 'house-sparrow', measure: 'Up to 15 cm' },
    s: { label: 'Bulbul-sized', speciesId: 'dark-capped-bulbul', measure: '16–24 cm' },
    m: { label: 'Dove-sized', speciesId: 'ring-necked-dove', measure: '25–40 cm' },
    l: { label: 'Guineafowl-sized', speciesId: 'helmeted-guineafowl', measure: '41–64 cm' },
    xl: { label: 'Goose or bigger', speciesId: 'egyptian-goose', measure: '65 cm or more' },
  },
  plant: {
    xs: { label: 'Knee-high', speciesId: 'devils-thorn', measure: 'Under 0.5 m' },
    s: { label: 'Up to head height', speciesId: 'impala-lily', measure: '0.5–2 m' },
    m: { label: 'Bush-sized', speciesId: 'sickle-bush', measure: '2–5 m' },
    l: { label: 'Medium tree', speciesId: 'umbrella-thorn', measure: '5–12 m' },
    xl: { label: 'Tall tree', speciesId: 'baobab', measure: 'Over 12 m' },
  },
  reptile: {
    xs: { label: 'Gecko-sized', speciesId: 'tropical-house-gecko', measure: 'Under 20 cm' },
    s: { label: 'Chameleon-sized', speciesId: 'flap-necked-chameleon', measure: '20–50 cm' },
    m: { label: 'Adder-sized', speciesId: 'puff-adder', measure: '50–100 cm' },
    l: { label: 'Monitor-sized', speciesId: 'water-monitor', measure: '1–2 m' },
    xl: { label: 'Python-sized', speciesId: 'southern-african-python', measure: 'Over 2 m' },
  },
  frog: {
    xs: { label: 'Grape-sized', speciesId: 'painted-reed-frog', measure: 'Under 35 mm' },
    s: { label: 'Walnut-sized', speciesId: 'bubbling-kassina', measure: '35–50 mm' },
    m: { label: 'Egg-sized', speciesId: 'foam-nest-frog', measure: '50–70 mm' },
    l: { label: 'Fist-sized', speciesId: 'guttural-toad', measure: '70–100 mm' },
    xl: { label: 'Saucer-sized', speciesId: 'edible-bullfrog', measure: 'Over 100 mm' },
  },
  insect: {
    xs: { label: 'Ladybird-sized', speciesId: 'lunate-ladybird', measure: 'Under 15 mm' },
    s: { label: 'Bee-sized', speciesId: 'carpenter-bee', measure: '15–30 mm' },
    m: { label: 'Grasshopper-sized', speciesId: 'elegant-grasshopper', measure: '30–55 mm' },
    l: { label: 'Butterfly-sized', speciesId: 'african-monarch', measure: '55–90 mm' },
    xl: { label: 'Hand-sized', speciesId: 'african-moon-moth', measure: 'Over 90 mm' },
  },
};

const GENERIC_SIZE_LABELS: Record<SizeClass, string> = {
  xs: 'Very small',
  s: 'Small',
  m: 'Medium',
  l: 'Large',
  xl: 'Very large',
};

/** Size classes are relative to the category: an `m` bird is "Dove-sized". */
export function getSizeLabel(category: Category | null, sizeClass: SizeClass): string {
  return category ? SIZE_EXAMPLES[category][sizeClass].label : GENERIC_SIZE_LABELS[sizeClass];
}
