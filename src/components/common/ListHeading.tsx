import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { SectionLabel } from './SectionLabel';

export function ListHeading({ title }: { title: string }): ReactElement {
  return <SectionLabel style={styles.heading}>{title}</SectionLabel>;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
