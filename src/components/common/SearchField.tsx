import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';
import { colors, fonts, radii, spacing, TOUCH_TARGET_SIZE, typography } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  autoFocus,
  style,
}: SearchFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={22} color={colors.textHint} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textHint}
        selectionColor={colors.accent}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
