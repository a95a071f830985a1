import { View } from 'react-native';

import AppText from '../AppText';

export default function RemovedBadge() {
  return (
    <View className="self-start rounded-card bg-warning-tint px-2 py-0.5">
      <AppText variant="meta" tone="warning">
        Removed from source
      </AppText>
    </View>
  );
}
