import type { ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { colors, fonts, type TextVariant, typography } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

const MAX_FONT_SCALE = 2;
/** Display type is already large, and a long word must still fit on one line. */
const MAX_DISPLAY_FONT_SCALE = 1.3;

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const isDisplay = variant === 'title' || variant === 'heading' || variant === 'figure';
  const textAlign = isCentered ? 'center' : undefined;
  // iOS needs fontStyle to pick the italic face. Android would fall back to the system font with it.
  const needsItalicStyle = Platform.OS === 'ios' && typography[variant].fontFamily === fonts.italic;
  const fontStyle = needsItalicStyle ? 'italic' : 'normal';
  return (
    <Text
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign, fontStyle }, style]}
      {...textProps}
    />
  );
}
