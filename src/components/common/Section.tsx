import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from './SectionLabel';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
