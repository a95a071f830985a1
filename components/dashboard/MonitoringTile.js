import { View } from 'react-native';

import { useLibrary } from '../../hooks/useLibrary';
import { useMonitorStatus } from '../../hooks/useMonitorStatus';
import { countOf, radiusLabel } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import Glyph from '../Glyph';
import MonitoringSwitch from '../MonitoringSwitch';

export default function MonitoringTile() {
  const radiusMeters = useLibrary((state) => state.settings.radiusMeters);
  const { watchedCount } = useMonitorStatus();
  const facts = [
    ['radio-button-on', `${radiusLabel(radiusMeters)} radius`],
    ['eye', `${countOf(watchedCount, 'place')} watched`],
  ];
  return (
    <Card>
      <MonitoringSwitch variant="card" />
      <View className="flex-row flex-wrap gap-2">
        {facts.map(([icon, text]) => (
          <View key={icon} className="shrink flex-row items-center gap-1.5 rounded-card bg-tint px-3 py-1.5">
            <Glyph name={icon} size={15} />
            <AppText variant="meta" tone="accent" className="shrink">
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
