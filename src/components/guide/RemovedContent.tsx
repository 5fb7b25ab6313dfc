import type { ReactElement } from 'react';
import { EmptyState } from '../common/EmptyState';

interface RemovedContentProps {
  subject: 'species' | 'photo';
  onBack(): void;
}

/** For a route whose species or photo a pack update has removed. */
export function RemovedContent({ subject, onBack }: RemovedContentProps): ReactElement {
  return (
    <EmptyState
      icon="book-remove-outline"
      title="No longer in the guide"
      message={`The latest park data does not include this ${subject}.`}
      action={{ label: 'Back', icon: 'arrow-left', onPress: onBack }}
    />
  );
}
