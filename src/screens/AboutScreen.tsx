import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboutHeader } from '../components/about/AboutHeader';
import { APP_CREDITS } from '../components/about/appCredits';
import { CreditsSection } from '../components/about/CreditsSection';
import { MediaCreditsSection } from '../components/about/MediaCreditsSection';
import { NoticesSection } from '../components/about/NoticesSection';
import { ParkDataSection } from '../components/about/ParkDataSection';
import { Banner } from '../components/common/Banner';
import { Screen } from '../components/common/Screen';
import { useContent } from '../context/ContentContext';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { pack, sourceCredits } = useContent();
  const insets = useSafeAreaInsets();

  return (
    <Screen title="About" onBack={navigation.goBack}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <AboutHeader />
        {pack.manifest.isSample && (
          <Banner
            tone="warning"
            icon="flask-outline"
            title="Sample data, not for navigation"
            message="Roads are approximate, and the pictures, calls and records are made up."
          />
        )}
        <ParkDataSection />
        <NoticesSection />
        <MediaCreditsSection onOpen={() => navigation.navigate('Credits')} />
        <CreditsSection title="Map and records" credits={sourceCredits} />
        <CreditsSection title="Made with" credits={APP_CREDITS} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
