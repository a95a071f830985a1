import { useState } from 'react';
import { View } from 'react-native';

import { RADIUS_DEPENDABLE_M, RADIUS_MAX_M, RADIUS_MIN_M, RADIUS_STEP_M } from '../../constants/monitoring';
import { useAppParts } from '../../hooks/useAppParts';
import { useAttempt } from '../../hooks/useAttempt';
import { useLibrary } from '../../hooks/useLibrary';
import { toAllowedRadius } from '../../utils/records';
import { radiusLabel } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import DiscButton from '../DiscButton';
import RadiusSlider from './RadiusSlider';

export default function RadiusCard() {
  const { library } = useAppParts();
  const attempt = useAttempt();
  const stored = useLibrary((state) => state.settings.radiusMeters);
  // The radius under the finger, or on its way to storage. Only a release saves it, and so registers the regions.
  const [draft, setDraft] = useState(null);
  const meters = draft ?? stored;

  async function handleCommit(value) {
    const radiusMeters = toAllowedRadius(value);
    setDraft(radiusMeters);
    await attempt(() => library.changeSettings({ radiusMeters }));
    setDraft((latest) => (latest === radiusMeters ? null : latest));
  }
  const handleStep = (steps) => handleCommit(meters + steps * RADIUS_STEP_M);

  return (
    <Card heading="Alert radius">
      <View className="flex-row items-center gap-2">
        <AppText variant="display" className="flex-1">
          {radiusLabel(meters)}
        </AppText>
        <DiscButton
          icon="remove"
          label="Smaller radius"
          isDisabled={meters <= RADIUS_MIN_M}
          onPress={() => handleStep(-1)}
        />
        <DiscButton
          icon="add"
          label="Larger radius"
          isDisabled={meters >= RADIUS_MAX_M}
          onPress={() => handleStep(1)}
        />
      </View>
      <RadiusSlider
        meters={meters}
        onSlide={(value) => setDraft(toAllowedRadius(value))}
        onRelease={handleCommit}
        onStep={handleStep}
      />
      {meters < RADIUS_DEPENDABLE_M && (
        <AppText variant="meta" tone="warning">
          Phones locate to about 100 m in the background, so an alert can come from a little further away.
        </AppText>
      )}
    </Card>
  );
}
