import type { ReactElement } from 'react';
import { useContent } from '../../../context/ContentContext';
import type { MapSelection } from '../../../types/map';
import { SpeciesPointSheet } from './SpeciesPointSheet';

interface ChecklistEntrySheetProps {
  entry: Extract<MapSelection, { kind: 'checklistEntry' }>;
}

export function ChecklistEntrySheet({ entry }: ChecklistEntrySheetProps): ReactElement {
  const species = useContent().speciesById.get(entry.speciesId);
  return (
    <SpeciesPointSheet
      title={entry.title}
      subtitle={entry.subtitle}
      coordinate={entry.coordinate}
      species={species}
    />
  );
}
