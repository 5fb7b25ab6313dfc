import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../context/ContentContext';
import { colors, spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

interface MediaCreditsSectionProps {
  onOpen(): void;
}

export function MediaCreditsSection({ onOpen }: MediaCreditsSectionProps): ReactElement {
  const { photos, sounds } = useContent().pack.manifest.counts;
  return (
    <Section title="Photos and calls">
      <Touchable aria-label="Photo and call credits" onPress={() => onOpen()}>
        <Card style={styles.card}>
          <Icon name="image-multiple-outline" size={22} color={colors.textSubtle} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">Photo and call credits</AppText>
            <AppText variant="small" color={colors.textSubtle}>
              {`${formatCount(photos, 'photo')} and ${formatCount(sounds, 'call')}`}
            </AppText>
          </View>
          <Icon name="chevron-right" color={colors.textHint} />
        </Card>
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
