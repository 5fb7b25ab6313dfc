import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../theme';
import { inputStyles } from './inputStyles';

export interface FocusProps {
  onFocusChange(isFocused: boolean): void;
}

interface FormTextInputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'>, FocusProps {
  isInvalid: boolean;
}

export function FormTextInput({
  isInvalid,
  onFocusChange,
  style,
  ...inputProps
}: FormTextInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <TextInput
      placeholderTextColor={colors.textHint}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={1.5}
      onFocus={() => changeFocus(true)}
      onBlur={() => changeFocus(false)}
      style={[
        inputStyles.frame,
        styles.input,
        isFocused && styles.focused,
        isInvalid && inputStyles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { color: colors.text },
  focused: { borderColor: colors.accent },
});
