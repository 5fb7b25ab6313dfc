import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../../context/ContentContext';
import { findPlaceNotes } from '../../../services/map/fieldNotes';
import { getPlaceLabel } from '../../../services/map/placeLabels';
import { spacing } from '../../../theme';
import type { Place } from '../../../types/park';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { IconBadge } from '../../common/IconBadge';
import { Section } from '../../common/Section';
import { MARKER_BADGES } from '../markerBadges';
import { DistanceCard } from './DistanceCard';
import { FacilityTags } from './FacilityTags';
import { SheetLayout } from './SheetLayout';
import { SourceNote } from './SourceNote';
import { SpeciesLinks } from './SpeciesLinks';
import { TodayGateTimes } from './TodayGateTimes';

export function PlaceSheet({ place }: { place: Place }): ReactElement {
  const notes = findPlaceNotes(useContent().fieldNotes, place);
  return (
    <SheetLayout
      title={place.name}
      subtitle={getPlaceLabel(place)}
      leading={<IconBadge {...MARKER_BADGES[place.type]} />}
    >
      <DistanceCard destination={place} />
      {place.facilities.length > 0 && <FacilityTags facilities={place.facilities} />}
      {place.accessNote !== null && (
        <Banner tone="info" icon="information-outline" message={place.accessNote} />
      )}
      <TodayGateTimes place={place} />
      {place.nameMeaning !== null && (
        <Section title="Name meaning">
          <AppText>{place.nameMeaning}</AppText>
          <SourceNote detail={place.nameLanguage} url={place.nameSource} />
        </Section>
      )}
      {place.historyNote !== null && (
        <Section title="History">
          <AppText>{place.historyNote}</AppText>
          <SourceNote url={place.historySource} />
        </Section>
      )}
      {notes.length > 0 && (
        <Section title="Field notes">
          {notes.map(note => (
            <View key={note.id} style={styles.note}>
              <AppText variant="bodyStrong">{note.title}</AppText>
              <AppText>{note.body}</AppText>
              <SpeciesLinks speciesIds={note.speciesIds} />
            </View>
          ))}
        </Section>
      )}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
});
