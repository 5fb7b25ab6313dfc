import { z } from 'zod';
import { coordinateSchema } from '../../utils/coordinateSchema';

/** The fields that daily sightings and observations share. */
export const speciesRecordSchema = coordinateSchema.extend({
  id: z.string(),
  speciesId: z.string(),
});
