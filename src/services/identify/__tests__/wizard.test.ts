import fc from 'fast-check';
import { CATEGORIES, COLOURS, HABITATS, SIZE_CLASSES } from '../../../types/species';
import { type Filter, listFilters, TIMES_OF_DAY } from '../answers';
import {
  INITIAL_WIZARD_STATE,
  isMultipleChoice,
  listSteps,
  reduceWizard,
  type WizardAction,
  type WizardState,
} from '../wizard';

const BIRDS: Filter = { step: 'category', value: 'bird' };
const PLANTS: Filter = { step: 'category', value: 'plant' };
const MEDIUM: Filter = { step: 'sizeClass', value: 'm' };
const NIGHT: Filter = { step: 'activity', value: 'night' };

const VALUES_BY_STEP = {
  category: CATEGORIES,
  sizeClass: SIZE_CLASSES,
  colours: COLOURS,
  habitats: HABITATS,
  activity: TIMES_OF_DAY,
};

function buildOptionAction(filter: Filter): WizardAction {
  return { type: isMultipleChoice(filter.step) ? 'toggleFilter' : 'selectOption', filter };
}

function selectOptions(...filters: Filter[]) {
  return filters
    .flatMap((filter): WizardAction[] => [
      { type: 'openStep', step: filter.step },
      buildOptionAction(filter),
    ])
    .reduce(reduceWizard, INITIAL_WIZARD_STATE);
}

function listAvailableActions({ answers, step }: WizardState): WizardAction[] {
  return [
    ...VALUES_BY_STEP[step].map(value => buildOptionAction({ step, value } as Filter)),
    ...listFilters(answers).map(filter => ({ type: 'toggleFilter', filter }) as const),
    ...listSteps(answers).map(otherStep => ({ type: 'openStep', step: otherStep }) as const),
    { type: 'goForward' },
    { type: 'goBack' },
    { type: 'showResults' },
  ];
}

describe('reduceWizard', () => {
  it('opens the next step after a single choice', () => {
    expect(selectOptions(BIRDS).step).toBe('sizeClass');
  });

  it('stays on a multiple-choice step', () => {
    expect(selectOptions({ step: 'colours', value: 'blue' }).step).toBe('colours');
  });

  it('shows the results after the last step', () => {
    expect(selectOptions(NIGHT).isShowingResults).toBe(true);
  });

  it('ignores a fourth colour', () => {
    const filters = COLOURS.slice(0, 4).map((value): Filter => ({ step: 'colours', value }));

    expect(selectOptions(...filters).answers.colours).toEqual(COLOURS.slice(0, 3));
  });

  it('clears the size when the category changes', () => {
    expect(selectOptions(BIRDS, MEDIUM, PLANTS).answers.sizeClass).toBeNull();
  });

  it('keeps the size when the same category is selected again', () => {
    expect(selectOptions(BIRDS, MEDIUM, BIRDS).answers.sizeClass).toBe('m');
  });

  it('clears the activity when Plants is selected', () => {
    expect(selectOptions(NIGHT, PLANTS).answers.activity).toBeNull();
  });

  it('never reaches a step that the category lacks', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(), { maxLength: 80, size: 'max' }), actionIndexes => {
        let state = INITIAL_WIZARD_STATE;
        for (const index of actionIndexes) {
          const actions = listAvailableActions(state);
          state = reduceWizard(state, actions[index % actions.length]);
          expect(listSteps(state.answers)).toContain(state.step);
        }
      }),
    );
  });
});
