import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Icon, type IconName } from './Icon';

export interface IconBadgeProps {
  icon: IconName;
  color: string;
  size?: number;
}

/** A white glyph on a coloured disc, like the markers on the map. */
export function IconBadge({ icon, color, size = 44 }: IconBadgeProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={colors.onMarker} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
