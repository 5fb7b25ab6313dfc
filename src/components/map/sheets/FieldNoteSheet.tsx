import type { ReactElement } from 'react';
import type { FieldNote } from '../../../types/park';
import { AppText } from '../../common/AppText';
import { IconBadge } from '../../common/IconBadge';
import { Section } from '../../common/Section';
import { MARKER_BADGES } from '../markerBadges';
import { DistanceCard } from './DistanceCard';
import { SheetLayout } from './SheetLayout';
import { SpeciesLinks } from './SpeciesLinks';

export function FieldNoteSheet({ note }: { note: FieldNote }): ReactElement {
  return (
    <SheetLayout
      title={note.title}
      subtitle="Field note"
      leading={<IconBadge {...MARKER_BADGES.fieldNote} />}
    >
      <DistanceCard destination={note} />
      <AppText>{note.body}</AppText>
      {note.speciesIds.length > 0 && (
        <Section title="Look out for">
          <SpeciesLinks speciesIds={note.speciesIds} />
        </Section>
      )}
    </SheetLayout>
  );
}
