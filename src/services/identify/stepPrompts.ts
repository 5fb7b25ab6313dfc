import type { Category } from '../../types/species';
import { listSteps, type Step, type WizardState } from './wizard';

interface StepPrompt {
  question: string;
  hint: string;
}

export const STEP_LABELS: Record<Step, string> = {
  category: 'Kind',
  sizeClass: 'Size',
  colours: 'Colours',
  habitats: 'Habitat',
  activity: 'Time',
};

const SIZE_HINTS: Record<Category, string> = {
  mammal: 'Go by the bulk of an adult.',
  bird: 'Leave out a very long tail or bill.',
  plant: 'Go by a fully grown one.',
  reptile: 'From its nose to the tip of its tail.',
  frog: 'The body only, without the legs.',
  insect: 'Its length, or the span of its wings.',
};

export function getStepPrompt(step: Step, category: Category | null): StepPrompt {
  const isPlant = category === 'plant';
  switch (step) {
    case 'category':
      return { question: 'What did you see?', hint: 'Skip any step you are not sure about.' };
    case 'sizeClass':
      return {
        question: isPlant ? 'How tall was it?' : 'How big was it?',
        hint: category ? SIZE_HINTS[category] : 'Compared with others of its kind.',
      };
    case 'colours':
      return {
        question: 'What were its main colours?',
        hint: isPlant
          ? 'Choose up to three: leaves, flowers, fruit or bark.'
          : 'Choose up to three.',
      };
    case 'habitats':
      return { question: 'Where was it?', hint: 'Choose all that fit.' };
    case 'activity':
      return {
        question: 'When did you see it?',
        hint: 'Dawn or dusk? Go straight to the matches.',
      };
  }
}

export function formatStepNumber({ answers, step }: WizardState): string {
  const steps = listSteps(answers);
  return `Step ${steps.indexOf(step) + 1} of ${steps.length}`;
}
