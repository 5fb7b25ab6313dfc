import type { ReactElement } from 'react';
import { EmptyState } from '../common/EmptyState';

export function ReadError({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <EmptyState
      icon="clipboard-alert-outline"
      title="Couldn’t read your checklist"
      message="Nothing has been deleted."
      action={{ label: 'Retry', icon: 'refresh', variant: 'primary', onPress: onRetry }}
    />
  );
}
