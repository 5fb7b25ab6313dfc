import type { ReactElement } from 'react';
import type { MapSearchRow } from '../../services/map/mapSearch';
import { getPlaceLabel, getRoadLabel, getRoadTitle } from '../../services/map/placeLabels';
import type { MapSelection } from '../../types/map';
import { IconBadge } from '../common/IconBadge';
import { ListHeading } from '../common/ListHeading';
import { ListRow } from '../common/ListRow';
import { FacilityResults } from './FacilityResults';
import { MARKER_BADGES } from './markerBadges';

interface MapSearchResultProps {
  row: MapSearchRow;
  onSelect(selection: MapSelection): void;
}

export function MapSearchResult({ row, onSelect }: MapSearchResultProps): ReactElement {
  switch (row.kind) {
    case 'header':
      return <ListHeading title={row.title} />;
    case 'facility':
      return <FacilityResults places={row.places} onSelect={onSelect} />;
    case 'road':
      return (
        <ListRow
          title={getRoadTitle(row.road)}
          subtitle={getRoadLabel(row.road)}
          leading={<IconBadge {...MARKER_BADGES.road} />}
          onPress={() => onSelect({ kind: 'road', id: row.road.ref })}
        />
      );
    case 'place':
      return (
        <ListRow
          title={row.place.name}
          subtitle={[getPlaceLabel(row.place), row.place.nameMeaning].filter(Boolean).join(' · ')}
          leading={<IconBadge {...MARKER_BADGES[row.place.type]} />}
          onPress={() => onSelect({ kind: 'place', id: row.place.id })}
        />
      );
  }
}
