import type { ReactElement } from 'react';
import type { SheetContent } from '../../../types/map';
import { ChecklistEntrySheet } from './ChecklistEntrySheet';
import { FieldNoteSheet } from './FieldNoteSheet';
import { GateTimesSheet } from './GateTimesSheet';
import { LayersSheet } from './LayersSheet';
import { NearbySheet } from './NearbySheet';
import { PlaceSheet } from './PlaceSheet';
import { PrideSheet } from './PrideSheet';
import { RoadSegmentSheet } from './RoadSegmentSheet';
import { RoadSheet } from './RoadSheet';
import { SightingSheet } from './SightingSheet';

export function SheetBody({ content }: { content: SheetContent }): ReactElement {
  switch (content.kind) {
    case 'place':
      return <PlaceSheet place={content.place} />;
    case 'fieldNote':
      return <FieldNoteSheet note={content.note} />;
    case 'sighting':
      return <SightingSheet sighting={content.sighting} />;
    case 'pride':
      return <PrideSheet pride={content.pride} coordinate={content.coordinate} />;
    case 'road':
      return <RoadSheet road={content.road} segments={content.segments} />;
    case 'roadSegment':
      return <RoadSegmentSheet segment={content.segment} />;
    case 'nearby':
      return (
        <NearbySheet coordinate={content.coordinate} vegetationName={content.vegetationName} />
      );
    case 'checklistEntry':
      return <ChecklistEntrySheet entry={content} />;
    case 'layers':
      return <LayersSheet />;
    case 'gateTimes':
      return <GateTimesSheet />;
  }
}
