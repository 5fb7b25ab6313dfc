import type { ReactElement } from 'react';
import { getRoadLabel, getRoadTitle } from '../../../services/map/placeLabels';
import { sumAllCounts } from '../../../services/map/roadCounts';
import type { Road, RoadSegment } from '../../../types/park';
import { Button } from '../../common/Button';
import { IconBadge } from '../../common/IconBadge';
import { Section } from '../../common/Section';
import { MARKER_BADGES } from '../markerBadges';
import { RoadCountBars } from './RoadCountBars';
import { RoadCountsCaveat } from './RoadCountsCaveat';
import { useSheet } from './SheetContext';
import { SheetLayout } from './SheetLayout';

interface RoadSheetProps {
  road: Road;
  /** Not empty. */
  segments: RoadSegment[];
}

export function RoadSheet({ road, segments }: RoadSheetProps): ReactElement {
  const { pushSelection } = useSheet();
  const topSegment = segments.reduce((top, segment) =>
    sumAllCounts([segment]) > sumAllCounts([top]) ? segment : top,
  );
  return (
    <SheetLayout
      title={getRoadTitle(road)}
      subtitle={getRoadLabel(road)}
      leading={<IconBadge {...MARKER_BADGES.road} />}
    >
      <Section title={`Reported since ${topSegment.sinceYear}`}>
        <RoadCountBars segments={segments} />
      </Section>
      <RoadCountsCaveat />
      {sumAllCounts([topSegment]) > 0 && (
        <Button
          label={`Most reports: kilometre ${topSegment.kmIndex}`}
          icon="paw"
          variant="secondary"
          onPress={() => pushSelection({ kind: 'roadSegment', id: topSegment.id })}
        />
      )}
    </SheetLayout>
  );
}
