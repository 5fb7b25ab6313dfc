import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FACILITY_LABELS } from '../../../services/map/facilities';
import { spacing } from '../../../theme';
import type { Facility } from '../../../types/park';
import type { IconName } from '../../common/Icon';
import { Tag } from '../../common/Tag';

const FACILITY_ICONS: Record<Facility, IconName> = {
  fuel: 'gas-station',
  shop: 'basket',
  food: 'silverware-fork-knife',
  toilets: 'human-male-female',
  braai: 'grill',
  pool: 'pool',
  camping: 'tent',
  atm: 'cash',
  doctor: 'medical-bag',
};

export function FacilityTags({ facilities }: { facilities: Facility[] }): ReactElement {
  return (
    <View style={styles.tags}>
      {facilities.map(facility => (
        <Tag key={facility} label={FACILITY_LABELS[facility]} icon={FACILITY_ICONS[facility]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
