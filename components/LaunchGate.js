// One import per weight: the package's index would put all eighteen in the app.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';

import { useIsDark } from '../hooks/useIsDark';
import { useLibrary } from '../hooks/useLibrary';
import StorageFailureView from './StorageFailureView';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_800ExtraBold, ...Ionicons.font };

/** Draws nothing until the fonts and the stored data are in, so that neither the wrong theme nor onboarding flashes. */
export default function LaunchGate({ onShown, children }) {
  // If a font fails to load, the system's takes its place.
  const [hasFonts, fontError] = useFonts(FONTS);
  const status = useLibrary((state) => state.status);
  const theme = useLibrary((state) => state.settings.theme);
  const isDark = useIsDark();
  const isReady = (hasFonts || Boolean(fontError)) && status !== 'loading';

  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);
  useEffect(() => {
    if (isReady) onShown?.();
  }, [isReady, onShown]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {status === 'failed' ? <StorageFailureView /> : children}
    </>
  );
}
