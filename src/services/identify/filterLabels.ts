import type { Category, Colour, Habitat } from '../../types/species';
import { ACTIVITY_LABELS, CATEGORY_LABELS } from '../content/speciesLabels';
import type { Filter } from './answers';
import { getSizeLabel } from './sizeExamples';

export const COLOUR_LABELS: Record<Colour, string> = {
  black: 'Black',
  white: 'White',
  grey: 'Grey',
  brown: 'Brown',
  tan: 'Tan',
  red: 'Red',
  orange: 'Orange',
  yellow: 'Yellow',
  green: 'Green',
  blue: 'Blue',
  purple: 'Purple',
  pink: 'Pink',
};

export const HABITAT_LABELS: Record<Habitat, string> = {
  grassland: 'Open grass',
  woodland: 'Woodland',
  thicket: 'Dense bush',
  mopane: 'Mopane veld',
  riverine: 'River bank',
  water: 'In or by water',
  rocky: 'Rocks and hills',
  camp: 'Camp or picnic site',
};

export function getFilterLabel({ step, value }: Filter, category: Category | null): string {
  switch (step) {
    case 'category':
      return CATEGORY_LABELS[value];
    case 'sizeClass':
      return getSizeLabel(category, value);
    case 'colours':
      return COLOUR_LABELS[value];
    case 'habitats':
      return HABITAT_LABELS[value];
    case 'activity':
      return ACTIVITY_LABELS[value];
  }
}
