import { View } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import AppText from '../AppText';
import CategoryDisc from '../CategoryDisc';
import Control from '../Control';
import PlaceWhereabouts from './PlaceWhereabouts';
import RemovedBadge from './RemovedBadge';

/** A place as a button in a row. A screen reader reads out its text, so the distance is spoken too. */
export default function PlaceSummary({ place, onPress }) {
  return (
    <Control
      accessibilityHint={CATEGORIES[place.category].label}
      onPress={onPress}
      className="shrink grow flex-row items-center gap-3 py-2.5"
    >
      <CategoryDisc category={place.category} />
      <View className="flex-1 gap-0.5">
        <AppText variant="row" tone={place.visited ? 'muted' : 'strong'} numberOfLines={2}>
          {place.name}
        </AppText>
        <PlaceWhereabouts place={place} />
        {!place.inSource && <RemovedBadge />}
      </View>
    </Control>
  );
}
