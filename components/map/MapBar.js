import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../AppText';
import BackDisc from '../BackDisc';
import Control from '../Control';

const ALL = { id: null, name: 'All' };

/** Floats over the map: Back, and a chip for each list. */
export default function MapBar({ lists, listId, onChoose }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 flex-row items-center pl-5" style={{ top: insets.top }}>
      <View className="py-3">
        <BackDisc isFloating />
      </View>
      {lists.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" aria-label="Lists on the map" className="flex-row gap-2 py-3 pr-5 pl-2">
            {[ALL, ...lists].map(({ id, name, themeColor }) => (
              <Control
                key={id}
                role="radio"
                label={name}
                aria-checked={id === listId}
                onPress={() => onChoose(id)}
                className={`max-w-52 flex-row items-center gap-2 rounded-card border border-hairline px-4 shadow-soft ${id === listId ? 'bg-strong' : 'bg-card'}`}
              >
                {themeColor && <View className="size-3 rounded-full" style={{ backgroundColor: themeColor }} />}
                <AppText variant="chip" tone={id === listId ? 'card' : 'strong'} numberOfLines={1} className="shrink">
                  {name}
                </AppText>
              </Control>
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
