import type { Category, SizeClass } from '../../types/species';

interface SizeExample {
  /** A familiar species of the size class. */
  speciesId: string;
  measure: string;
}

export const SIZE_EXAMPLES: Record<Category, Record<SizeClass, SizeExample>> = {
  mammal: {
    xs: { speciesId: 'smiths-bush-squirrel', measure: 'Under 2 kg' },
    s: { speciesId: 'black-backed-jackal', measure: '2–20 kg' },
    m: { speciesId: 'impala', measure: '20–100 kg' },
    l: { speciesId: 'plains-zebra', measure: '100–450 kg' },
    xl: { speciesId: 'african-buffalo', measure: 'Over 450 kg' },
  },
  bird: {
    xs: { speciesId: 'house-sparrow', measure: 'Up to 15 cm' },
    s: { speciesId: 'dark-capped-bulbul', measure: '16–24 cm' },
    m: { speciesId: 'ring-necked-dove', measure: '25–40 cm' },
    l: { speciesId: 'helmeted-guineafowl', measure: '41–64 cm' },
    xl: { speciesId: 'egyptian-goose', measure: '65 cm or more' },
  },
  plant: {
    xs: { speciesId: 'devils-thorn', measure: 'Under 0.5 m' },
    s: { speciesId: 'impala-lily', measure: '0.5–2 m' },
    m: { speciesId: 'sickle-bush', measure: '2–5 m' },
    l: { speciesId: 'umbrella-thorn', measure: '5–12 m' },
    xl: { speciesId: 'baobab', measure: 'Over 12 m' },
  },
  reptile: {
    xs: { speciesId: 'tropical-house-gecko', measure: 'Under 20 cm' },
    s: { speciesId: 'flap-necked-chameleon', measure: '20–50 cm' },
    m: { speciesId: 'puff-adder', measure: '50–100 cm' },
    l: { speciesId: 'water-monitor', measure: '1–2 m' },
    xl: { speciesId: 'southern-african-python', measure: 'Over 2 m' },
  },
  frog: {
    xs: { speciesId: 'painted-reed-frog', measure: 'Under 35 mm' },
    s: { speciesId: 'bubbling-kassina', measure: '35–50 mm' },
    m: { speciesId: 'foam-nest-frog', measure: '50–70 mm' },
    l: { speciesId: 'guttural-toad', measure: '70–100 mm' },
    xl: { speciesId: 'edible-bullfrog', measure: 'Over 100 mm' },
  },
  insect: {
    xs: { speciesId: 'lunate-ladybird', measure: 'Under 15 mm' },
    s: { speciesId: 'carpenter-bee', measure: '15–30 mm' },
    m: { speciesId: 'elegant-grasshopper', measure: '30–55 mm' },
    l: { speciesId: 'african-monarch', measure: '55–90 mm' },
    xl: { speciesId: 'african-moon-moth', measure: 'Over 90 mm' },
  },
};
