import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../components/common/AppMark';
import { colors } from '../theme';

/** Equal to the size on the native launch screens, which this screen continues. */
const MARK_SIZE = 160;

export function LaunchScreen(): ReactElement {
  return (
    <View accessible role="img" aria-label="Veldmark is starting" style={styles.screen}>
      <AppMark size={MARK_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
