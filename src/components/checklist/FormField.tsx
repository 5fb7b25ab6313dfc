import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SectionLabel } from '../common/SectionLabel';

interface FormFieldProps {
  label: string;
  /** Shown at the end of the label's row. */
  accessory?: ReactNode;
  errorMessage?: string;
  children: ReactNode;
}

export function FormField({
  label,
  accessory,
  errorMessage,
  children,
}: FormFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <SectionLabel style={styles.text}>{label}</SectionLabel>
        {accessory}
      </View>
      {children}
      {errorMessage !== undefined && (
        <View accessible role="alert" style={styles.row}>
          <Icon name="alert-circle" size={18} color={colors.statusError} />
          <AppText variant="small" color={colors.statusError} style={styles.text}>
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
