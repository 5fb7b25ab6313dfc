import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** A page with a fixed header below the status bar. The content handles the bottom inset. */
export function Screen({
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
