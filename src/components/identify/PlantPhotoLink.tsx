import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

export function PlantPhotoLink(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      <Button
        label="Identify from photo"
        variant="secondary"
        icon={isOnline ? 'camera-outline' : 'cloud-off-outline'}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('PlantPhoto')}
      />
      {!isOnline && (
        <AppText variant="small" color={colors.statusWarning} isCentered>
          You are offline. Photos need a connection.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.xs },
});
