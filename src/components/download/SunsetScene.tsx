import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SunsetLandscape } from './SunsetLandscape';
import { SunsetSky } from './SunsetSky';

/** Takes the height that its siblings leave. Memoized, since its screen renders on each progress update. */
export const SunsetScene = memo(function SunsetSceneContent(): ReactElement {
  return (
    <View aria-hidden style={styles.scene}>
      <View style={styles.sky}>
        <SunsetSky />
      </View>
      <SunsetLandscape />
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 120 },
  // It ends behind the ground, so that rounding to pixels cannot expose a line of sky below it.
  sky: { position: 'absolute', top: 0, right: 0, bottom: 2, left: 0 },
});
