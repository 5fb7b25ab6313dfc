import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePackState } from '../../hooks/usePackState';
import { getDownloadPurpose } from '../../services/pack/downloadState';
import { spacing } from '../../theme';
import { DividedCard } from '../common/DividedCard';
import { Section } from '../common/Section';
import { PackActionButton } from '../download/PackActionButton';
import { PackFacts } from './PackFacts';
import { UpdateStatus } from './UpdateStatus';

export function ParkDataSection(): ReactElement {
  const download = usePackState(state => state.download);
  const purpose = usePackState(getDownloadPurpose);
  return (
    <Section title="Park data">
      <DividedCard>
        <View style={styles.update}>
          <UpdateStatus download={download} purpose={purpose} />
          <PackActionButton download={download} purpose={purpose} />
        </View>
        <PackFacts />
      </DividedCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  update: { gap: spacing.md, padding: spacing.lg },
});
