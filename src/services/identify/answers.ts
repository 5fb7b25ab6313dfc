import type { Category, Colour, Habitat, SizeClass } from '../../types/species';

export const MAX_COLOUR_COUNT = 3;

export const TIMES_OF_DAY = ['day', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** Null or an empty array marks a step that is not answered. */
export interface Answers {
  category: Category | null;
  sizeClass: SizeClass | null;
  colours: readonly Colour[];
  habitats: readonly Habitat[];
  activity: TimeOfDay | null;
}

/** One selected value of a step. */
export type Filter =
  | { step: 'category'; value: Category }
  | { step: 'sizeClass'; value: SizeClass }
  | { step: 'colours'; value: Colour }
  | { step: 'habitats'; value: Habitat }
  | { step: 'activity'; value: TimeOfDay };

export const EMPTY_ANSWERS: Answers = {
  category: null,
  sizeClass: null,
  colours: [],
  habitats: [],
  activity: null,
};

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

/** Clears `sizeClass`, which is relative to the previous category, and `activity` for plants. */
function changeCategory(answers: Answers, category: Category | null): Answers {
  const activity = category === 'plant' ? null : answers.activity;
  return { ...answers, category, sizeClass: null, activity };
}

/** Selects `filter`, or removes it if it is selected. A colour beyond the limit is ignored. */
export function toggleFilter(answers: Answers, { step, value }: Filter): Answers {
  switch (step) {
    case 'category':
      return changeCategory(answers, answers.category === value ? null : value);
    case 'colours':
      return {
        ...answers,
        colours: toggleValue(answers.colours, value).slice(0, MAX_COLOUR_COUNT),
      };
    case 'habitats':
      return { ...answers, habitats: toggleValue(answers.habitats, value) };
    case 'sizeClass':
    case 'activity':
      return { ...answers, [step]: answers[step] === value ? null : value };
  }
}

/** Returns the selected values in the order of the steps. */
export function listFilters({
  category,
  sizeClass,
  colours,
  habitats,
  activity,
}: Answers): Filter[] {
  const filters: (Filter | null)[] = [
    category && { step: 'category', value: category },
    sizeClass && { step: 'sizeClass', value: sizeClass },
    ...colours.map(value => ({ step: 'colours', value }) as const),
    ...habitats.map(value => ({ step: 'habitats', value }) as const),
    activity && { step: 'activity', value: activity },
  ];
  return filters.filter(filter => filter !== null);
}

export function isFilterSelected(answers: Answers, { step, value }: Filter): boolean {
  return listFilters(answers).some(filter => filter.step === step && filter.value === value);
}
