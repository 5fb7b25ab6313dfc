import type { Category, SizeClass } from '../../types/species';

const SIZE_LABELS: Record<Category, Record<SizeClass, string>> = {
  mammal: {
    xs: 'Squirrel-sized',
    s: 'Jackal-sized',
    m: 'Impala-sized',
    l: 'Zebra-sized',
    xl: 'Buffalo or bigger',
  },
  bird: {
    xs: 'Sparrow-sized',
    s: 'Bulbul-sized',
    m: 'Dove-sized',
    l: 'Guineafowl-sized',
    xl: 'Goose or bigger',
  },
  plant: {
    xs: 'Knee-high',
    s: 'Up to head height',
    m: 'Bush-sized',
    l: 'Medium tree',
    xl: 'Tall tree',
  },
  reptile: {
    xs: 'Gecko-sized',
    s: 'Chameleon-sized',
    m: 'Adder-sized',
    l: 'Monitor-sized',
    xl: 'Python-sized',
  },
  frog: {
    xs: 'Grape-sized',
    s: 'Walnut-sized',
    m: 'Egg-sized',
    l: 'Fist-sized',
    xl: 'Saucer-sized',
  },
  insect: {
    xs: 'Ladybird-sized',
    s: 'Bee-sized',
    m: 'Grasshopper-sized',
    l: 'Butterfly-sized',
    xl: 'Hand-sized',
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
  return (category ? SIZE_LABELS[category] : GENERIC_SIZE_LABELS)[sizeClass];
}
