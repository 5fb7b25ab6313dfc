import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { ChecklistScreen } from '../screens/ChecklistScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { IdentifyScreen } from '../screens/IdentifyScreen';
import { MapScreen } from '../screens/MapScreen';
import { SightingsScreen } from '../screens/SightingsScreen';
import { colors, typography } from '../theme';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabRoutes>();

function buildTabOptions(icon: IconName): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon name={icon} color={color} /> };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textHint,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Map"
        layout={renderScreenLayout}
        component={MapScreen}
        options={buildTabOptions('map')}
      />
      <Tab.Screen
        name="Guide"
        component={GuideScreen}
        options={buildTabOptions('book-open-page-variant')}
      />
      <Tab.Screen
        name="Identify"
        component={IdentifyScreen}
        options={buildTabOptions('magnify-scan')}
      />
      <Tab.Screen
        name="Sightings"
        component={SightingsScreen}
        options={buildTabOptions('binoculars')}
      />
      <Tab.Screen
        name="Checklist"
        component={ChecklistScreen}
        options={buildTabOptions('clipboard-check')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 3 },
  // At 12 points, "Sightings" would not fit a 320-point screen.
  label: { ...typography.captionStrong, fontSize: 11 },
});
