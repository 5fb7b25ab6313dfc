import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Filter } from '../../services/identify/answers';
import { getFilterLabel } from '../../services/identify/filterLabels';
import { Chip } from '../common/Chip';
import type { WizardProps } from './WizardProps';

interface FilterChipsProps extends WizardProps {
  filters: Filter[];
  style?: StyleProp<ViewStyle>;
}

export function FilterChips({ wizard, filters, style }: FilterChipsProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {filters.map(filter => {
        const label = getFilterLabel(filter, wizard.answers.category);
        return (
          <Chip
            key={filter.value}
            label={label}
            accessibilityLabel={`Remove ${label}`}
            trailingIcon="close"
            isSelected
            onPress={() => wizard.dispatch({ type: 'toggleFilter', filter })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
