import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';

interface TextSectionProps {
  title: string;
  subtitle?: string;
  text: string;
}

export function TextSection({ title, subtitle, text }: TextSectionProps): ReactElement {
  return (
    <Section title={title}>
      {subtitle !== undefined && <AppText variant="bodyStrong">{subtitle}</AppText>}
      <AppText color={colors.textSubtle}>{text}</AppText>
    </Section>
  );
}
