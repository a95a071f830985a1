import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';

const RISE_DP = 120;
const CLOSING_DRAG_DP = 80;
const SLIDE = { duration: 180 };

/**
 * A sheet for Screen's `sheet` slot. It is drawn in the screen rather than in a Modal: an alert opens one in the middle
 * of a navigation, when iOS may refuse to present anything, and toasts must show above it.
 * `isHeld` stops a tap outside from closing it.
 */
export default function BottomSheet({ label, onClose, hasOwnScroll, isHeld, isUndimmed, children }) {
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE_DP);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    drop.set(withTiming(0, SLIDE));
  }, [drop]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > CLOSING_DRAG_DP ? onClose() : drop.set(withTiming(0, SLIDE))));

  const content = (
    <View className="shrink gap-3 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
      {children}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 justify-end"
      style={{ paddingTop: insets.top + 56 }}
    >
      <Pressable
        role="button"
        aria-label="Close"
        disabled={isHeld}
        onPress={onClose}
        className={`absolute inset-0 ${isUndimmed ? '' : 'bg-scrim'}`}
      />
      <Animated.View style={[{ flexShrink: 1 }, slide]}>
        <View className="shrink rounded-t-sheet border-t border-hairline bg-card shadow-soft">
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="items-center pt-3 pb-5">
              <View className="h-1 w-10 rounded-full bg-track" />
            </View>
          </GestureDetector>
          {hasOwnScroll ? content : <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView>}
        </View>
      </Animated.View>
    </View>
  );
}
