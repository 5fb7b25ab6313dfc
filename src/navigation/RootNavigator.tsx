import { NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../screens/AboutScreen';
import { ChecklistFormScreen } from '../screens/ChecklistFormScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { MapSearchScreen } from '../screens/MapSearchScreen';
import { ObservationsScreen } from '../screens/ObservationsScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PlantPhotoScreen } from '../screens/PlantPhotoScreen';
import { PositionPickerScreen } from '../screens/PositionPickerScreen';
import { SpeciesPickerScreen } from '../screens/SpeciesPickerScreen';
import { SpeciesScreen } from '../screens/SpeciesScreen';
import { colors, fonts } from '../theme';
import { renderScreenLayout } from './renderScreenLayout';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const navigationTheme: Theme = {
  dark: true,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
    bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  },
};

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="MapSearch"
          component={MapSearchScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="Species" component={SpeciesScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="Observations" component={ObservationsScreen} />
        <Stack.Screen name="PlantPhoto" component={PlantPhotoScreen} />
        <Stack.Screen name="ChecklistForm" component={ChecklistFormScreen} />
        <Stack.Screen name="SpeciesPicker" component={SpeciesPickerScreen} />
        <Stack.Screen name="PositionPicker" component={PositionPickerScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
