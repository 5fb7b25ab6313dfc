import {
  type Answers,
  EMPTY_ANSWERS,
  type Filter,
  isFilterSelected,
  listFilters,
  toggleFilter,
} from './answers';

export type Step = keyof Answers;

export interface WizardState {
  answers: Answers;
  /** While the results are open, the step from which they were opened. */
  step: Step;
  isShowingResults: boolean;
}

export type WizardAction =
  /** Answers a single-choice step and opens the next step. */
  | { type: 'selectOption'; filter: Filter }
  | { type: 'toggleFilter'; filter: Filter }
  | { type: 'openStep'; step: Step }
  | { type: 'goForward' | 'goBack' | 'showResults' | 'reset' };

const PLANT_STEPS: readonly Step[] = ['category', 'sizeClass', 'colours', 'habitats'];
const ALL_STEPS: readonly Step[] = [...PLANT_STEPS, 'activity'];

export const INITIAL_WIZARD_STATE: WizardState = {
  answers: EMPTY_ANSWERS,
  step: 'category',
  isShowingResults: false,
};

export function listSteps({ category }: Answers): readonly Step[] {
  return category === 'plant' ? PLANT_STEPS : ALL_STEPS;
}

export function isMultipleChoice(step: Step): boolean {
  return step === 'colours' || step === 'habitats';
}

export function canGoBack({ step, isShowingResults }: WizardState): boolean {
  return isShowingResults || step !== 'category';
}

export function canReset(state: WizardState): boolean {
  return canGoBack(state) || listFilters(state.answers).length > 0;
}

function findAdjacentStep({ answers, step }: WizardState, offset: -1 | 1): Step | undefined {
  const steps = listSteps(answers);
  return steps[steps.indexOf(step) + offset];
}

function goForward(state: WizardState): WizardState {
  const step = findAdjacentStep(state, 1);
  return step ? { ...state, step } : { ...state, isShowingResults: true };
}

function selectOption(answers: Answers, filter: Filter): Answers {
  return isFilterSelected(answers, filter) ? answers : toggleFilter(answers, filter);
}

export function reduceWizard(state: WizardState, action: WizardAction): WizardState {
  switch (action.type) {
    case 'selectOption':
      return goForward({ ...state, answers: selectOption(state.answers, action.filter) });
    case 'toggleFilter':
      return { ...state, answers: toggleFilter(state.answers, action.filter) };
    case 'openStep':
      return { ...state, step: action.step, isShowingResults: false };
    case 'goForward':
      return goForward(state);
    case 'goBack':
      return state.isShowingResults
        ? { ...state, isShowingResults: false }
        : { ...state, step: findAdjacentStep(state, -1) ?? state.step };
    case 'showResults':
      return { ...state, isShowingResults: true };
    case 'reset':
      return INITIAL_WIZARD_STATE;
  }
}
