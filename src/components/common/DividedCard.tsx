import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Card } from './Card';

/** A card with a line between its children, which supply their own padding. */
export function DividedCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(children, (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.surfaceRaised },
});
