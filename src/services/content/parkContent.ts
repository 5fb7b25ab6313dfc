import type { SqlDatabase, SqliteDriver } from '../../types/adapters';
import type { InstalledPack } from '../../types/pack';
import type {
  FieldNote,
  GateTimes,
  LionPride,
  ParkExtent,
  Place,
  Road,
  SourceCredit,
} from '../../types/park';
import type { Species } from '../../types/species';
import { getContentDatabasePath } from '../pack/manifest';
import type { PackStorage } from '../pack/PackStorage';
import {
  getParkExtent,
  listFieldNotes,
  listGateTimes,
  listLionPrides,
  listPlaces,
  listSourceCredits,
} from './parkQueries';
import { listRoads } from './roadQueries';
import { listSpecies } from './speciesQueries';

/** The small tables of the installed pack. Species text, geometry and records stay in `database`. */
export interface ParkContent {
  pack: InstalledPack;
  database: SqlDatabase;
  /** In alphabetical order. */
  species: Species[];
  speciesById: ReadonlyMap<string, Species>;
  /** In alphabetical order. */
  places: Place[];
  fieldNotes: FieldNote[];
  roads: Road[];
  prides: LionPride[];
  /** January first. */
  gateTimes: GateTimes[];
  extent: ParkExtent;
  sourceCredits: SourceCredit[];
}

export async function loadParkContent(
  pack: InstalledPack,
  storage: PackStorage,
  sqlite: SqliteDriver,
): Promise<ParkContent> {
  const database = await sqlite.openReadOnly(
    storage.resolvePath(getContentDatabasePath(pack.manifest)),
  );
  const [species, places, fieldNotes, roads, prides, gateTimes, extent, sourceCredits] =
    await Promise.all([
      listSpecies(database),
      listPlaces(database),
      listFieldNotes(database),
      listRoads(database),
      listLionPrides(database),
      listGateTimes(database),
      getParkExtent(database),
      listSourceCredits(database),
    ]);
  const speciesById = new Map(species.map(entry => [entry.id, entry]));
  return {
    pack,
    database,
    species,
    speciesById,
    places,
    fieldNotes,
    roads,
    prides,
    gateTimes,
    extent,
    sourceCredits,
  };
}
