import type { Observation } from '../src/types/api';
import { SATARA } from './factories';

export function buildObservation(overrides: Partial<Observation> = {}): Observation {
  return {
    id: 'inaturalist:1',
    speciesId: 'lion',
    ...SATARA,
    observedOn: '2020-03-02',
    source: 'inaturalist',
    ...overrides,
  };
}
