import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScopedTheme } from 'uniwind';

import DiscButton from '../components/DiscButton';
import GradientFill from '../components/GradientFill';
import StepCard from '../components/onboarding/StepCard';
import StepDots from '../components/onboarding/StepDots';
import PillButton from '../components/PillButton';
import { ONBOARDING_STEPS } from '../constants/onboarding';
import { useAction } from '../hooks/useAction';
import { useAppParts } from '../hooks/useAppParts';
import { useBackButton } from '../hooks/useBackButton';

const FIRST_REQUEST = ONBOARDING_STEPS.findIndex((step) => step.permission);
const SWIPE_DP = 30;

export default function OnboardingScreen() {
  const { permissions, finishOnboarding } = useAppParts();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const step = ONBOARDING_STEPS[index];

  const [advance] = useAction(async (permission) => {
    const { location } = permission ? await permissions.ask(permission) : permissions.store.getState();
    const next = ONBOARDING_STEPS[index + 1];
    // No phone grants background location without foreground location.
    const isPointless = next?.permission === 'background' && location?.level === 'none';
    if (next && !isPointless) setIndex(index + 1);
    else await finishOnboarding();
  });
  const handleBack = index > 0 ? () => setIndex(index - 1) : null;
  useBackButton(handleBack);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DP, SWIPE_DP])
    .onEnd(({ translationX }) => (translationX > 0 ? handleBack?.() : step.permission || advance()));

  return (
    <ScopedTheme theme="dark">
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          collapsable={false}
          className="flex-1 bg-night"
          style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 8 }}
        >
          <StatusBar style="light" />
          <GradientFill tones={[`night-${step.tone}`, 'night']} />
          {handleBack && (
            <View className="px-5">
              <DiscButton icon="chevron-back" label="Back" isFloating onPress={handleBack} />
            </View>
          )}
          <StepCard key={index} {...step} />
          <View className="gap-1 px-5">
            <StepDots index={index} count={ONBOARDING_STEPS.length} />
            <PillButton label={step.action ?? 'Next'} onPress={() => advance(step.permission)} />
            <PillButton
              kind="plain"
              label={step.permission ? 'Skip' : 'Skip intro'}
              onPress={() => (step.permission ? advance() : setIndex(FIRST_REQUEST))}
            />
          </View>
        </View>
      </GestureDetector>
    </ScopedTheme>
  );
}
