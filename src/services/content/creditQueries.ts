import type { SqlDatabase } from '../../types/adapters';
import type { MediaFile } from '../../types/species';

export interface MediaCredit extends Pick<
  MediaFile,
  'speciesId' | 'author' | 'license' | 'sourceUrl'
> {
  kind: 'photo' | 'call';
}

/** Returns the credits of each species that has media: its photos in page order, then its call. */
export async function getMediaCreditsBySpeciesId(
  database: SqlDatabase,
): Promise<ReadonlyMap<string, MediaCredit[]>> {
  const credits = await database.query<MediaCredit>(
    `SELECT kind, species_id AS speciesId, author, license, source_url AS sourceUrl FROM (
       SELECT 'photo' AS kind, species_id, author, license, source_url, sort_order FROM photos
       UNION ALL SELECT 'call', species_id, author, license, source_url, 0 FROM sounds
     ) ORDER BY kind = 'call', sort_order`,
  );
  const creditsBySpeciesId = new Map<string, MediaCredit[]>();
  for (const credit of credits) {
    const earlierCredits = creditsBySpeciesId.get(credit.speciesId) ?? [];
    creditsBySpeciesId.set(credit.speciesId, [...earlierCredits, credit]);
  }
  return creditsBySpeciesId;
}
