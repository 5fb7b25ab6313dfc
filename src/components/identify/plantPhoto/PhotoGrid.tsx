import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import type { PickedPhoto } from '../../../types/adapters';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { Silhouette } from '../../common/Silhouette';

interface PhotoGridProps {
  photos: PickedPhoto[];
  isDisabled: boolean;
  onRemove(index: number): void;
}

export function PhotoGrid({ photos, isDisabled, onRemove }: PhotoGridProps): ReactElement {
  if (photos.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <Silhouette name="flower" size={56} color={colors.textHint} />
        <AppText color={colors.textSubtle} isCentered>
          Add up to five photos of one plant.
        </AppText>
      </Card>
    );
  }
  return (
    <View style={styles.grid}>
      {photos.map(({ uri }, index) => (
        <View key={index} style={styles.cell}>
          <Image
            source={{ uri }}
            accessible
            aria-label={`Photo ${index + 1}`}
            style={styles.photo}
          />
          <IconButton
            icon="close"
            label={`Remove photo ${index + 1}`}
            isDisabled={isDisabled}
            onPress={() => onRemove(index)}
            style={styles.removeButton}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyCard: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    borderStyle: 'dashed',
    backgroundColor: colors.background,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', aspectRatio: 1, padding: spacing.xs },
  photo: { flex: 1, borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
