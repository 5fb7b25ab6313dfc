import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap does not press
 * whatever the first one revealed. Render it as the last child.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View collapsable={false} style={styles.guard} /> : null;
}

const styles = StyleSheet.create({
  // react-native-modal gives the map sheet a zIndex of 2.
  guard: { position: 'absolute', inset: 0, zIndex: 3 },
});
