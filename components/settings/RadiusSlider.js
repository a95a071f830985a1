import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { RADIUS_MAX_M, RADIUS_MIN_M, RADIUS_STEP_M } from '../../constants/monitoring';
import { useColors } from '../../hooks/useColors';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** A screen reader adjusts the wrapper: the native slider would move without ever reporting a release. */
export default function RadiusSlider({ meters, onSlide, onRelease, onStep }) {
  const [filled, track, thumb] = useColors('teal', 'track', 'accent');
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Alert radius"
      aria-valuemin={RADIUS_MIN_M}
      aria-valuemax={RADIUS_MAX_M}
      aria-valuenow={meters}
      aria-valuetext={`${meters} metres`}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
    >
      <View aria-hidden>
        <Slider
          value={meters}
          minimumValue={RADIUS_MIN_M}
          maximumValue={RADIUS_MAX_M}
          step={RADIUS_STEP_M}
          onValueChange={onSlide}
          onSlidingComplete={onRelease}
          tapToSeek
          minimumTrackTintColor={filled}
          maximumTrackTintColor={track}
          thumbTintColor={thumb}
          style={{ height: 44 }}
        />
      </View>
    </View>
  );
}
