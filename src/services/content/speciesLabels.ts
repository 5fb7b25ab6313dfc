import type { Category } from '../../types/species';

export const CATEGORY_LABELS: Record<Category, string> = {
  mammal: 'Mammals',
  bird: 'Birds',
  plant: 'Plants',
  reptile: 'Reptiles',
  frog: 'Frogs',
  insect: 'Insects',
};
