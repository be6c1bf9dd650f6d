import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DialogHost } from '@/components/ui/DialogHost';
import { useIsDarkMode, usePalette } from '@/components/ui/theme';
import { useBackgroundTasks } from '@/hooks/use-background-tasks';
import { CalendarContext, useCalendarPolling } from '@/hooks/use-clock';
import { useSetting } from '@/hooks/use-settings';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { NearbyScreen } from '@/screens/place/NearbyScreen';
import { PlaceScreen } from '@/screens/place/PlaceScreen';
import { StreetViewScreen } from '@/screens/place/StreetViewScreen';
import { RouteScreen } from '@/screens/routes/RouteScreen';
import { NamedPlacesScreen } from '@/screens/settings/NamedPlacesScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { ServicesScreen } from '@/screens/settings/ServicesScreen';
import { SettingsHomeScreen } from '@/screens/settings/SettingsHomeScreen';
import { PinPickerScreen } from '@/screens/stays/PinPickerScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';

import type { StackParams } from './params';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// A full-screen back swipe would compete with maps and sliders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function AppNavigator() {
  const isOnboardingDone = useSetting('isOnboardingDone');
  const { background } = usePalette();
  const dark = useIsDarkMode();
  const calendar = useCalendarPolling();
  useBackgroundTasks();

  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background },
      }}
      documentTitle={{ enabled: false }}
    >
      <CalendarContext value={calendar}>
        <DialogHost>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {isOnboardingDone ? (
              <Stack.Screen name="Tabs" component={TabNavigator} />
            ) : (
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
            )}
            <Stack.Screen name="Place" component={PlaceScreen} />
            <Stack.Screen name="Nearby" component={NearbyScreen} />
            <Stack.Screen name="StreetView" component={StreetViewScreen} />
            <Stack.Screen name="PinPicker" component={PinPickerScreen} />
            <Stack.Screen name="Route" component={RouteScreen} />
            <Stack.Screen name="Settings" component={SettingsHomeScreen} />
            <Stack.Screen name="NamedPlaces" component={NamedPlacesScreen} />
            <Stack.Screen name="Services" component={ServicesScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
          </Stack.Navigator>
        </DialogHost>
      </CalendarContext>
    </NavigationContainer>
  );
}
