import { z } from 'zod';

/** The fields that daily sightings and observations share. */
export const speciesRecordSchema = z.object({
  id: z.string(),
  speciesId: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
