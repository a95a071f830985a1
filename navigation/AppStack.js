import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import { useAlertTap } from '../hooks/useAlertTap';
import { useColors } from '../hooks/useColors';
import { useIsDark } from '../hooks/useIsDark';
import { useLibrary } from '../hooks/useLibrary';
import DashboardScreen from '../views/DashboardScreen';
import ImportScreen from '../views/ImportScreen';
import ListDetailScreen from '../views/ListDetailScreen';
import MapScreen from '../views/MapScreen';
import OnboardingScreen from '../views/OnboardingScreen';
import SettingsScreen from '../views/SettingsScreen';

const Stack = createNativeStackNavigator();

// Back is a swipe from the edge only: across the screen it would fight the rows, the map and the slider.
const SCREEN_OPTIONS = { headerShown: false, animation: 'slide_from_right', fullScreenGestureEnabled: false };

export default function AppStack() {
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const isOnboarded = useLibrary((state) => state.settings.onboardingDone);
  useAlertTap(isReady && isOnboarded, (placeId) =>
    navigation.navigate('Map', { placeId, tappedAt: Date.now() }, { pop: true }),
  );

  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const [background] = useColors('page');
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background } }), [base, background]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Dashboard" component={DashboardScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="ListDetail" component={ListDetailScreen} />
            <Stack.Screen name="Map" component={MapScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} options={{ animation: 'fade' }} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
