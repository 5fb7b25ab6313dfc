import type { ChecklistDraft, LoggedSpecies } from '../src/types/checklist';
import { HOUR_MS } from '../src/utils/parkTime';

export const IMPALA: LoggedSpecies = { id: 'impala', commonName: 'Impala', category: 'mammal' };
export const LION: LoggedSpecies = { id: 'lion', commonName: 'Lion', category: 'mammal' };
export const ROLLER: LoggedSpecies = {
  id: 'lilac-breasted-roller',
  commonName: 'Lilac-breasted Roller',
  category: 'bird',
};

export function buildDraft(overrides: Partial<ChecklistDraft> = {}): ChecklistDraft {
  return { species: IMPALA, count: 1, seenAt: Date.now(), position: null, notes: '', ...overrides };
}

/** Returns drafts an hour apart, latest first, that alternate between impala and lion. */
export function buildDrafts(draftCount: number, overrides: Partial<ChecklistDraft> = {}) {
  return Array.from({ length: draftCount }, (_, index) =>
    buildDraft({
      species: index % 2 === 0 ? IMPALA : LION,
      seenAt: Date.now() - (index + 1) * HOUR_MS,
      notes: `Note ${index}`,
      ...overrides,
    }),
  );
}
