import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { Facility } from '../../../types/park';
import type { IconName } from '../../common/Icon';
import { Tag } from '../../common/Tag';

const FACILITY_TAGS: Record<Facility, { label: string; icon: IconName }> = {
  fuel: { label: 'Fuel', icon: 'gas-station' },
  shop: { label: 'Shop', icon: 'basket' },
  food: { label: 'Food', icon: 'silverware-fork-knife' },
  toilets: { label: 'Toilets', icon: 'human-male-female' },
  braai: { label: 'Braai', icon: 'grill' },
  pool: { label: 'Pool', icon: 'pool' },
  camping: { label: 'Camping', icon: 'tent' },
  atm: { label: 'ATM', icon: 'cash' },
  doctor: { label: 'Doctor', icon: 'medical-bag' },
};

export function FacilityTags({ facilities }: { facilities: Facility[] }): ReactElement {
  return (
    <View style={styles.tags}>
      {facilities.map(facility => (
        <Tag key={facility} {...FACILITY_TAGS[facility]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
