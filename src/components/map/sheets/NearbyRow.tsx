import type { ReactElement } from 'react';
import { useNow } from '../../../hooks/useNow';
import type { NearbyItem } from '../../../services/map/nearby';
import { getPlaceLabel } from '../../../services/map/placeLabels';
import { formatDistance } from '../../../utils/format';
import { formatAge } from '../../../utils/parkTime';
import { AppText } from '../../common/AppText';
import { IconBadge } from '../../common/IconBadge';
import { ListRow } from '../../common/ListRow';
import { SpeciesThumbnail } from '../../common/SpeciesThumbnail';
import { MARKER_BADGES } from '../markerBadges';
import { useSheet } from './SheetContext';

interface ItemSummary {
  id: string;
  title: string;
  subtitle: string;
  leading: ReactElement;
}

function summarizeItem(item: NearbyItem, now: number): ItemSummary {
  switch (item.kind) {
    case 'place': {
      const { place } = item;
      return {
        id: place.id,
        title: place.name,
        subtitle: getPlaceLabel(place),
        leading: <IconBadge {...MARKER_BADGES[place.type]} />,
      };
    }
    case 'fieldNote':
      return {
        id: item.note.id,
        title: item.note.title,
        subtitle: 'Field note',
        leading: <IconBadge {...MARKER_BADGES.fieldNote} />,
      };
    case 'sighting': {
      const { id, species, reportedAt } = item.sighting;
      return {
        id,
        title: species.commonName,
        subtitle: `Seen ${formatAge(reportedAt, now).toLowerCase()}`,
        leading: <SpeciesThumbnail species={species} size={44} />,
      };
    }
  }
}

export function NearbyRow({ item }: { item: NearbyItem }): ReactElement {
  const { pushSelection } = useSheet();
  const { id, ...summary } = summarizeItem(item, useNow());
  return (
    <ListRow
      {...summary}
      trailing={<AppText variant="bodyStrong">{formatDistance(item.distanceM)}</AppText>}
      onPress={() => pushSelection({ kind: item.kind, id })}
    />
  );
}
