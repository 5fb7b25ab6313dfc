import type { ReactElement } from 'react';
import type { WriteKind } from '../../hooks/useEntryWrite';
import { Banner } from '../common/Banner';

const ERROR_TEXTS: Record<WriteKind, { title: string; message: string }> = {
  save: {
    title: 'Couldn’t save this sighting',
    message: 'Nothing is lost. Check your phone’s free space and try again.',
  },
  delete: {
    title: 'Couldn’t delete this sighting',
    message: 'It is still in your checklist. Try again.',
  },
};

export function WriteErrorBanner({ kind }: { kind: WriteKind }): ReactElement {
  return <Banner tone="error" icon="alert-circle-outline" {...ERROR_TEXTS[kind]} />;
}
