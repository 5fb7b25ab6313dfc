import type { RoadCounts, RoadSegment } from '../../types/park';
import { sumValues } from '../../utils/math';

/** The species that road statistics count, in display order. */
export const COUNTED_SPECIES: { key: keyof RoadCounts; speciesId: string; label: string }[] = [
  { key: 'lion', speciesId: 'lion', label: 'Lion' },
  { key: 'leopard', speciesId: 'leopard', label: 'Leopard' },
  { key: 'cheetah', speciesId: 'cheetah', label: 'Cheetah' },
  { key: 'buffalo', speciesId: 'african-buffalo', label: 'Buffalo' },
  { key: 'wildDog', speciesId: 'african-wild-dog', label: 'Wild dog' },
];

export function sumSpeciesCounts(segments: readonly RoadSegment[], key: keyof RoadCounts): number {
  return sumValues(segments.map(segment => segment.counts[key]));
}

export function sumAllCounts(segments: readonly RoadSegment[]): number {
  return sumValues(COUNTED_SPECIES.map(({ key }) => sumSpeciesCounts(segments, key)));
}
