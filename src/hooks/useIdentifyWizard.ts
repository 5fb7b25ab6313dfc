import { useFocusEffect } from '@react-navigation/native';
import { type Dispatch, useCallback, useMemo, useReducer } from 'react';
import { BackHandler } from 'react-native';
import { useContent } from '../context/ContentContext';
import { matchSpecies, type SpeciesMatch } from '../services/identify/matchSpecies';
import {
  canGoBack,
  INITIAL_WIZARD_STATE,
  reduceWizard,
  type WizardAction,
  type WizardState,
} from '../services/identify/wizard';

export interface IdentifyWizard extends WizardState {
  matches: SpeciesMatch[];
  dispatch: Dispatch<WizardAction>;
}

/** Android's Back button returns to the previous step while the screen is focused. */
export function useIdentifyWizard(): IdentifyWizard {
  const { species } = useContent();
  const [state, dispatch] = useReducer(reduceWizard, INITIAL_WIZARD_STATE);
  const matches = useMemo(() => matchSpecies(species, state.answers), [species, state.answers]);
  const isBackHandled = canGoBack(state);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        dispatch({ type: 'goBack' });
        return isBackHandled;
      });
      return () => subscription.remove();
    }, [isBackHandled]),
  );

  return { ...state, matches, dispatch };
}
