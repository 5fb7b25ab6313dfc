import type { Facility, Place, Road } from '../../types/park';
import { buildAlphabeticalRows, type HeaderRow } from '../content/alphabeticalRows';
import { buildSearchIndex, searchItems, toSearchKey } from '../content/search';
import { addSpellingCorrection, type CorrectedSearch } from '../content/spelling';
import { FACILITY_LABELS, FACILITY_NAMES, findFacilities } from './facilities';
import { getPlaceLabel } from './placeLabels';

/** A shorter query would match nearly every meaning. */
const MIN_TEXT_QUERY_LENGTH = 3;

export type MapSearchRow =
  | HeaderRow
  | { kind: 'place'; place: Place }
  | { kind: 'road'; road: Road }
  | { kind: 'facility'; places: Place[] };

function toPlaceRow(place: Place): MapSearchRow {
  return { kind: 'place', place };
}

function toRoadRow(road: Road): MapSearchRow {
  return { kind: 'road', road };
}

function buildSection(title: string, rows: MapSearchRow[]): MapSearchRow[] {
  return rows.length > 0 ? [{ kind: 'header', title }, ...rows] : [];
}

/** One row holds all the places, because their order follows the position. */
function buildFacilitySection(facility: Facility, allPlaces: readonly Place[]): MapSearchRow[] {
  const places = allPlaces.filter(place => place.facilities.includes(facility));
  return buildSection(
    FACILITY_LABELS[facility],
    places.length > 0 ? [{ kind: 'facility', places }] : [],
  );
}

/**
 * Returns a search over names, road numbers, kinds of place, facilities and name meanings. A blank
 * query lists everything.
 */
export function createMapSearch(
  places: readonly Place[],
  roads: readonly Road[],
): (query: string) => CorrectedSearch<MapSearchRow> {
  const placeItems = places.map(place => ({
    place,
    searchKeys: [...place.searchKeys, toSearchKey(`${place.name} ${getPlaceLabel(place)}`)],
  }));
  const placeIndex = buildSearchIndex(placeItems);
  const roadIndex = buildSearchIndex(roads);
  const meanings = places
    .filter(place => place.meaningKey !== '')
    .map(place => ({ place, text: ` ${place.meaningKey}` }));

  function searchMap(query: string): MapSearchRow[] {
    if (query.trim() === '') {
      return [
        ...buildAlphabeticalRows(places, toPlaceRow),
        ...buildSection('Roads', roads.map(toRoadRow)),
      ];
    }
    const queryKey = toSearchKey(query);
    const nameMatches = new Set(searchItems(placeIndex, query).map(({ place }) => place));
    const placeRows = buildSection('Places', Array.from(nameMatches, toPlaceRow));
    const roadRows = buildSection('Roads', searchItems(roadIndex, query).map(toRoadRow));
    const isRoadNumber = /\d/.test(queryKey);
    const nameRows = isRoadNumber ? roadRows.concat(placeRows) : placeRows.concat(roadRows);
    if (queryKey.length < MIN_TEXT_QUERY_LENGTH) {
      return nameRows;
    }

    const facilityRows = findFacilities(queryKey).flatMap(facility =>
      buildFacilitySection(facility, places),
    );
    const wordPrefix = ` ${queryKey}`;
    const meaningRows = meanings
      .filter(({ place, text }) => text.includes(wordPrefix) && !nameMatches.has(place))
      .map(({ place }) => toPlaceRow(place));
    return nameRows.concat(facilityRows, buildSection('Name meanings', meaningRows));
  }

  return addSpellingCorrection(searchMap, [...placeItems, ...roads, ...FACILITY_NAMES]);
}
