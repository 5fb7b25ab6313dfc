import { type Dispatch, useMemo, useReducer } from 'react';
import { useContent } from '../context/ContentContext';
import { matchSpecies, type SpeciesMatch } from '../services/identify/matchSpecies';
import {
  canGoBack,
  INITIAL_WIZARD_STATE,
  reduceWizard,
  type WizardAction,
  type WizardState,
} from '../services/identify/wizard';
import { useHardwareBack } from './useHardwareBack';

export interface IdentifyWizard extends WizardState {
  matches: SpeciesMatch[];
  dispatch: Dispatch<WizardAction>;
}

/** Android's Back button returns to the previous step while the screen is focused. */
export function useIdentifyWizard(): IdentifyWizard {
  const { species } = useContent();
  const [state, dispatch] = useReducer(reduceWizard, INITIAL_WIZARD_STATE);
  const matches = useMemo(() => matchSpecies(species, state.answers), [species, state.answers]);
  useHardwareBack(canGoBack(state), () => dispatch({ type: 'goBack' }));

  return { ...state, matches, dispatch };
}
