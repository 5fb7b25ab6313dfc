import type { ReactElement } from 'react';
import { EntryForm } from '../components/checklist/EntryForm';
import { ReadError } from '../components/checklist/ReadError';
import { Screen } from '../components/common/Screen';
import { useContent } from '../context/ContentContext';
import { useChecklistEntry } from '../hooks/useChecklistEntry';
import type { RootScreenProps } from '../navigation/routes';

export function ChecklistFormScreen({
  navigation,
  route,
}: RootScreenProps<'ChecklistForm'>): ReactElement {
  const { entryId, speciesId, pickedPosition } = route.params;
  const { speciesById } = useContent();
  const { data: entry, isError, refetch } = useChecklistEntry(entryId);
  const isEditing = entryId !== undefined;
  const title = isEditing ? 'Edit sighting' : 'Add a sighting';

  if (isEditing && !entry) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        {isError && <ReadError onRetry={refetch} />}
      </Screen>
    );
  }
  return (
    <EntryForm
      title={title}
      entry={entry}
      pickedSpecies={speciesId === undefined ? undefined : speciesById.get(speciesId)}
      pickedPosition={pickedPosition}
      onClose={navigation.goBack}
    />
  );
}
