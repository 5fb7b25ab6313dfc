import type { ReactElement } from 'react';
import type { Coordinate } from '../../../types/geo';
import type { LionPride } from '../../../types/park';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { IconBadge } from '../../common/IconBadge';
import { Section } from '../../common/Section';
import { MARKER_BADGES } from '../markerBadges';
import { NearbyButton } from './NearbyButton';
import { SheetLayout } from './SheetLayout';
import { SourceNote } from './SourceNote';

interface PrideSheetProps {
  pride: LionPride;
  /** Where the visitor tapped. */
  coordinate: Coordinate;
}

export function PrideSheet({ pride, coordinate }: PrideSheetProps): ReactElement {
  // Some sources give no month or day.
  const year = pride.updatedAt.slice(0, 4);
  return (
    <SheetLayout
      title={pride.name}
      subtitle="Lion pride · approximate area"
      leading={<IconBadge {...MARKER_BADGES.pride} />}
    >
      <Section title="Notes">
        <AppText>{pride.notes}</AppText>
        <SourceNote detail={`As of ${year}`} url={pride.source} />
      </Section>
      <Banner
        tone="info"
        icon="selection-ellipse"
        message="The outline is approximate. It surrounds the places where the pride was reported, and prides move."
      />
      <NearbyButton coordinate={coordinate} />
    </SheetLayout>
  );
}
