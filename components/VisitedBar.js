import { View } from 'react-native';

/** How much of a list is visited. The counts beside it say the same in words. */
export default function VisitedBar({ list }) {
  const width = `${(100 * list.visitedCount) / Math.max(1, list.placeCount)}%`;
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-line">
      <View className="h-full rounded-full" style={{ width, backgroundColor: list.themeColor }} />
    </View>
  );
}
