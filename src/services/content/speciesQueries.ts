import type { SqlDatabase } from '../../types/adapters';
import type { Photo, Sound, Species, SpeciesDetail } from '../../types/species';
import { queryObjects } from './queryObjects';

const MEDIA_COLUMNS = `id, species_id AS speciesId, file_path AS filePath, caption, author,
  license, source_url AS sourceUrl`;

/** Returns all species in alphabetical order, without their text. */
export function listSpecies(database: SqlDatabase): Promise<Species[]> {
  return queryObjects(
    database,
    `SELECT json_object(
      'id', id, 'commonName', common_name, 'scientificName', scientific_name,
      'afrikaansName', afrikaans_name, 'category', category, 'family', family,
      'iucnCategory', iucn_category, 'sizeClass', size_class, 'otherSizeClass', other_size_class,
      'colours', json(colours), 'habitats', json(habitats), 'activity', activity,
      'isLocationSensitive', json(iif(is_location_sensitive, 'true', 'false')),
      'thumbnailPath', thumbnail_path, 'soundId', sound_id, 'sortKey', sort_key,
      'searchKeys', json(search_keys)
    ) AS value FROM species ORDER BY sort_key`,
  );
}

/** Returns the older common and scientific names by species id. */
export async function getSynonymsBySpeciesId(
  database: SqlDatabase,
): Promise<ReadonlyMap<string, string[]>> {
  const rows = await queryObjects<{ speciesId: string; names: string[] }>(
    database,
    `SELECT json_object('speciesId', species_id, 'names', json_group_array(name)) AS value
     FROM synonyms GROUP BY species_id`,
  );
  return new Map(rows.map(row => [row.speciesId, row.names]));
}

export async function getSpeciesDetail(
  database: SqlDatabase,
  speciesId: string,
): Promise<SpeciesDetail> {
  const [[text], synonyms, photos, [sound]] = await Promise.all([
    queryObjects<Omit<SpeciesDetail, 'otherNames' | 'photos' | 'sound'>>(
      database,
      `SELECT json_object(
        'feeding', feeding, 'behaviour', behaviour, 'habitat', habitat,
        'conservation', conservation, 'fieldNotes', field_notes, 'warning', warning,
        'similarSpeciesIds', json(similar_species_ids),
        'familyCommonName', families.common_name, 'familyNotes', families.notes
      ) AS value
      FROM species_texts
      JOIN species ON species.id = species_texts.species_id
      JOIN families ON families.name = species.family
      WHERE species_id = ?`,
      [speciesId],
    ),
    database.query<{ name: string }>(
      "SELECT name FROM synonyms WHERE species_id = ? AND kind = 'common'",
      [speciesId],
    ),
    database.query<Photo>(
      `SELECT ${MEDIA_COLUMNS}, width, height FROM photos WHERE species_id = ? ORDER BY sort_order`,
      [speciesId],
    ),
    database.query<Sound>(
      `SELECT ${MEDIA_COLUMNS}, duration_sec AS durationSec FROM sounds WHERE species_id = ?`,
      [speciesId],
    ),
  ]);
  if (!text) {
    throw new Error(`The content database has no text for speciesId ${speciesId}`);
  }
  return { ...text, otherNames: synonyms.map(row => row.name), photos, sound: sound ?? null };
}
