import type { ReactElement } from 'react';
import { colors } from '../../../theme';
import { AppText } from '../../common/AppText';

export function RoadCountsCaveat(): ReactElement {
  return (
    <AppText variant="small" color={colors.textHint}>
      Busy roads collect more reports, so a quiet road can be better than it looks.
    </AppText>
  );
}
