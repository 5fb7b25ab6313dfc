import type { ReactNode } from 'react';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { TIMES_OF_DAY } from '../../../services/identify/answers';
import { HABITATS } from '../../../types/species';
import type { WizardProps } from '../WizardProps';
import { CategoryOptions } from './CategoryOptions';
import { ColourOptions } from './ColourOptions';
import { SceneOption } from './SceneOption';
import { SizeOptions } from './SizeOptions';

export function StepOptions({ wizard }: WizardProps): ReactNode {
  const { step } = wizard;
  const isCompactHeight = useIsCompactHeight();
  switch (step) {
    case 'category':
      return <CategoryOptions wizard={wizard} />;
    case 'sizeClass':
      return <SizeOptions wizard={wizard} />;
    case 'colours':
      return <ColourOptions wizard={wizard} />;
    case 'habitats':
      return HABITATS.map(value => (
        <SceneOption key={value} wizard={wizard} filter={{ step, value }} />
      ));
    case 'activity':
      return TIMES_OF_DAY.map(value => (
        <SceneOption
          key={value}
          wizard={wizard}
          filter={{ step, value }}
          isFullWidth={!isCompactHeight}
        />
      ));
  }
}
