import type { IdentifyWizard } from '../../hooks/useIdentifyWizard';

export interface WizardProps {
  wizard: IdentifyWizard;
}
