import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Filter, isFilterSelected } from '../../../services/identify/answers';
import { getFilterLabel } from '../../../services/identify/filterLabels';
import { colors, radii, sceneColors, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import type { WizardProps } from '../WizardProps';
import { OptionCard } from './OptionCard';
import { SCENE_SHAPES, SCENE_VIEW_BOX, type SceneName } from './sceneShapes';

interface SceneOptionProps extends WizardProps {
  filter: Extract<Filter, { value: SceneName }>;
  isFullWidth?: boolean;
}

export function SceneOption({
  wizard,
  filter,
  isFullWidth = false,
}: SceneOptionProps): ReactElement {
  return (
    <OptionCard
      wizard={wizard}
      filter={filter}
      style={[styles.option, isFullWidth && styles.fullWidth]}
    >
      <View aria-hidden style={styles.scene}>
        <Svg
          width="100%"
          height="100%"
          viewBox={SCENE_VIEW_BOX}
          preserveAspectRatio="xMidYMax slice"
        >
          {SCENE_SHAPES[filter.value].map(([color, path, transform], index) => (
            <Path key={index} d={path} fill={sceneColors[color]} transform={transform} />
          ))}
        </Svg>
      </View>
      <AppText variant={isFullWidth ? 'bodyStrong' : 'small'} isCentered style={styles.label}>
        {getFilterLabel(filter, wizard.answers.category)}
      </AppText>
      {isFilterSelected(wizard.answers, filter) && (
        <View style={styles.badge}>
          <Icon name="check-circle" color={colors.accent} />
        </View>
      )}
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  option: { flexBasis: '45%', justifyContent: 'flex-start' },
  fullWidth: { flexBasis: '100%' },
  scene: { width: '100%', aspectRatio: 2.9, overflow: 'hidden' },
  label: { padding: 6 },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 1,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
