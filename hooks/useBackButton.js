import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the caller's screen is in front. A null handler lets the press through. */
export function useBackButton(onBack) {
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent(() => {
    if (!onBack || navigation?.isFocused() === false) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
