import { memo, type ReactElement } from 'react';
import { useContent } from '../../context/ContentContext';
import { formatPosition } from '../../services/checklist/entryLabels';
import { resolveSpecies } from '../../services/checklist/speciesChoices';
import type { ChecklistEntry } from '../../types/checklist';
import { formatParkTime } from '../../utils/parkTime';
import { ListRow } from '../common/ListRow';
import { SpeciesThumbnail } from '../common/SpeciesThumbnail';
import { Tag } from '../common/Tag';

interface EntryRowProps {
  entry: ChecklistEntry;
  onPress(entryId: string): void;
}

export const EntryRow = memo(({ entry, onPress }: EntryRowProps): ReactElement => {
  const { speciesById, places } = useContent();
  const species = resolveSpecies(entry.species, speciesById);
  const details = [formatParkTime(entry.seenAt)];
  if (entry.position) {
    details.push(formatPosition(entry.position, places));
  }
  return (
    <ListRow
      title={species.commonName}
      subtitle={details.join(' · ')}
      leading={<SpeciesThumbnail species={species} />}
      trailing={entry.count > 1 && <Tag label={`× ${entry.count}`} />}
      accessibilityLabel={[species.commonName, `${entry.count} seen`, ...details].join(', ')}
      onPress={() => onPress(entry.id)}
    />
  );
});
