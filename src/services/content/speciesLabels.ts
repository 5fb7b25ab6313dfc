import type { Activity, Category, IucnCategory } from '../../types/species';
import { formatCount } from '../../utils/format';

export const CATEGORY_LABELS: Record<Category, string> = {
  mammal: 'Mammals',
  bird: 'Birds',
  plant: 'Plants',
  reptile: 'Reptiles',
  frog: 'Frogs',
  insect: 'Insects',
};

export const IUCN_LABELS: Record<IucnCategory, string> = {
  LC: 'Least concern',
  NT: 'Near threatened',
  VU: 'Vulnerable',
  EN: 'Endangered',
  CR: 'Critically endangered',
  DD: 'Data deficient',
};

export const ACTIVITY_LABELS: Record<Activity, string> = {
  day: 'Day',
  night: 'Night',
  both: 'Day & night',
};

export function formatSpeciesCount(speciesCount: number): string {
  return formatCount(speciesCount, 'species', 'species');
}
