import { z } from 'zod';
import type { ChecklistDraft } from '../../types/checklist';
import { CATEGORIES } from '../../types/species';
import { coordinateSchema } from '../../utils/coordinateSchema';

export const MIN_COUNT = 1;
export const MAX_COUNT = 999;
export const MAX_NOTES_LENGTH = 500;

/** The rules of an entry, for both the form and the repository. The visitor reads the messages. */
export const entrySchema = z.object({
  species: z.object(
    { id: z.string().min(1), commonName: z.string().min(1), category: z.enum(CATEGORIES) },
    'Choose the species you saw',
  ),
  count: z.int(`Enter a number from ${MIN_COUNT} to ${MAX_COUNT}`).min(MIN_COUNT).max(MAX_COUNT),
  seenAt: z.int().refine(seenAt => seenAt <= Date.now(), 'The time cannot be in the future'),
  position: coordinateSchema.nullable(),
  notes: z
    .string()
    .max(MAX_NOTES_LENGTH, `Shorten your notes to ${MAX_NOTES_LENGTH} characters`)
    .trim(),
}) satisfies z.ZodType<ChecklistDraft>;
