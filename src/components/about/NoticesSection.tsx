import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { DividedCard } from '../common/DividedCard';
import { Section } from '../common/Section';
import { IconNote } from './IconNote';

export function NoticesSection(): ReactElement {
  return (
    <Section title="Good to know">
      <DividedCard>
        <IconNote
          icon="text-box-edit-outline"
          title="The text may have mistakes"
          message="It was written by an AI model and has not been reviewed by an expert. Always follow the park’s rules and its rangers."
          style={styles.note}
        />
        <IconNote
          icon="lock-outline"
          title="Your checklist stays on this phone"
          message="There is no account, and your sightings are never sent to us."
          style={styles.note}
        />
      </DividedCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
