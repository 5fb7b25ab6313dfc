import type { Place, Road } from '../../types/park';
import { buildAlphabeticalRows, type HeaderRow } from '../content/alphabeticalRows';
import { buildSearchIndex, searchItems, toSearchKey } from '../content/search';
import { getPlaceLabel } from './placeLabels';

/** A shorter query would match nearly every meaning. */
const MIN_TEXT_QUERY_LENGTH = 3;

export type MapSearchRow =
  HeaderRow | { kind: 'place'; place: Place } | { kind: 'road'; road: Road };

function toPlaceRow(place: Place): MapSearchRow {
  return { kind: 'place', place };
}

function toRoadRow(road: Road): MapSearchRow {
  return { kind: 'road', road };
}

function buildSection(title: string, rows: MapSearchRow[]): MapSearchRow[] {
  return rows.length > 0 ? [{ kind: 'header', title }, ...rows] : [];
}

/** Returns a search over names, road numbers, kinds of place and meanings. A blank query lists all. */
export function createMapSearch(
  places: readonly Place[],
  roads: readonly Road[],
): (query: string) => MapSearchRow[] {
  const placeIndex = buildSearchIndex(
    places.map(place => ({
      place,
      searchKeys: [...place.searchKeys, toSearchKey(`${place.name} ${getPlaceLabel(place)}`)],
    })),
  );
  const roadIndex = buildSearchIndex(roads);
  const meanings = places
    .filter(place => place.meaningKey !== '')
    .map(place => ({ place, text: ` ${place.meaningKey}` }));

  return query => {
    if (query.trim() === '') {
      return [
        ...buildAlphabeticalRows(places, toPlaceRow),
        ...buildSection('Roads', roads.map(toRoadRow)),
      ];
    }
    const queryKey = toSearchKey(query);
    const wordPrefix = ` ${queryKey}`;
    const nameMatches = new Set(searchItems(placeIndex, query).map(({ place }) => place));
    const meaningMatches =
      queryKey.length < MIN_TEXT_QUERY_LENGTH
        ? []
        : meanings.filter(
            ({ place, text }) => text.includes(wordPrefix) && !nameMatches.has(place),
          );

    const placeRows = buildSection('Places', Array.from(nameMatches, toPlaceRow));
    const roadRows = buildSection('Roads', searchItems(roadIndex, query).map(toRoadRow));
    const meaningRows = buildSection(
      'Name meanings',
      meaningMatches.map(({ place }) => toPlaceRow(place)),
    );
    const isRoadNumber = /\d/.test(queryKey);
    return isRoadNumber
      ? roadRows.concat(placeRows, meaningRows)
      : placeRows.concat(roadRows, meaningRows);
  };
}
