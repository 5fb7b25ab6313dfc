import type { ReactElement } from 'react';
import { useContent } from '../../context/ContentContext';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { resolveSpecies } from '../../services/checklist/speciesChoices';
import type { ChecklistEntry } from '../../types/checklist';
import { formatParkDate, formatParkTime } from '../../utils/parkTime';
import { Chip } from '../common/Chip';

export function ShowOnMapChip({ entry }: { entry: ChecklistEntry }): ReactElement | null {
  const { speciesById } = useContent();
  const showOnMap = useShowOnMap();
  const { species, count, seenAt, position } = entry;
  return (
    position && (
      <Chip
        label="Show on map"
        onPress={() =>
          showOnMap({
            kind: 'checklistEntry',
            coordinate: position,
            speciesId: species.id,
            title: resolveSpecies(species, speciesById).commonName,
            subtitle: `You saw ${count} on ${formatParkDate(seenAt)} at ${formatParkTime(seenAt)}`,
          })
        }
      />
    )
  );
}
