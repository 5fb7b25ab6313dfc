import type { ReactElement } from 'react';
import { colors } from '../../../theme';
import { formatHost } from '../../../utils/format';
import { AppText } from '../../common/AppText';

interface SourceNoteProps {
  detail?: string | null;
  url: string | null;
}

export function SourceNote({ detail, url }: SourceNoteProps): ReactElement {
  return (
    <AppText variant="caption" color={colors.textHint}>
      {[detail, url && `Source: ${formatHost(url)}`].filter(Boolean).join(' · ')}
    </AppText>
  );
}
