import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';

/** The frame that all inputs of the form share. */
export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: 52,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.statusError },
});
