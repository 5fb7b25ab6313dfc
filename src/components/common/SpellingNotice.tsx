import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';

interface SpellingNoticeProps {
  correctedQuery: string | null;
}

export function SpellingNotice({ correctedQuery }: SpellingNoticeProps): ReactElement | null {
  if (correctedQuery === null) {
    return null;
  }
  return (
    <AppText variant="small" color={colors.textSubtle} aria-live="polite" style={styles.notice}>
      {`Showing results for “${correctedQuery}”`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
