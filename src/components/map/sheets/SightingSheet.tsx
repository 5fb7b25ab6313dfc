import type { ReactElement } from 'react';
import { useNow } from '../../../hooks/useNow';
import type { RecentSighting } from '../../../types/sighting';
import { formatAge, formatParkTime } from '../../../utils/parkTime';
import { SpeciesPointSheet } from './SpeciesPointSheet';

export function SightingSheet({ sighting }: { sighting: RecentSighting }): ReactElement {
  const { species, placeName, reportedAt } = sighting;
  const age = formatAge(reportedAt, useNow());
  return (
    <SpeciesPointSheet
      title={species.commonName}
      subtitle={`${age} · ${formatParkTime(reportedAt)}\n${placeName}`}
      coordinate={sighting}
      species={species}
    />
  );
}
