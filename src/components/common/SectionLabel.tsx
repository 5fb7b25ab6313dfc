import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { colors } from '../../theme';
import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, style }: SectionLabelProps): ReactElement {
  return (
    <AppText role="heading" variant="label" color={colors.accent} style={style}>
      {children}
    </AppText>
  );
}
