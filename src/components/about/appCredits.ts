import type { SourceCredit } from '../../types/park';

export type Credit = Pick<SourceCredit, 'title' | 'attribution' | 'license'>;

/** Third-party work that ships in the app. The pack lists its own sources. */
export const APP_CREDITS: readonly Credit[] = [
  {
    title: 'MapLibre',
    attribution: 'Map drawing by MapLibre contributors',
    license: 'BSD 2-Clause and MIT',
  },
  {
    title: 'Fraunces',
    attribution: 'Typeface by the Fraunces Project Authors',
    license: 'SIL Open Font License 1.1',
  },
  {
    title: 'Inter',
    attribution: 'Typeface by the Inter Project Authors',
    license: 'SIL Open Font License 1.1',
  },
  {
    title: 'Material Design Icons',
    attribution: 'Icons by Pictogrammers',
    license: 'Apache License 2.0',
  },
  {
    title: 'game-icons.net',
    attribution: 'Silhouettes by Lorc, Delapouite and contributors, adapted',
    license: 'CC BY 3.0',
  },
];
