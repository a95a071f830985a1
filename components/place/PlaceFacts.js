import { View } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import AppText from '../AppText';
import Glyph from '../Glyph';
import SheetTitle from '../SheetTitle';
import PlaceWhereabouts from './PlaceWhereabouts';
import RemovedBadge from './RemovedBadge';

export default function PlaceFacts({ place, list }) {
  const { label, icon, color } = CATEGORIES[place.category];
  return (
    <View className="gap-1 border-b border-line pb-3">
      <View className="mb-1 flex-row items-center gap-2">
        <View className="flex-row items-center gap-1.5 rounded-card px-2.5 py-1" style={{ backgroundColor: color }}>
          <Glyph name={icon} size={14} tone="ink" />
          <AppText variant="meta" tone="ink">
            {label}
          </AppText>
        </View>
        <AppText variant="meta" numberOfLines={1} className="flex-1">
          {list.name}
        </AppText>
      </View>
      <SheetTitle>{place.name}</SheetTitle>
      {Boolean(place.address) && <AppText>{place.address}</AppText>}
      <PlaceWhereabouts place={place} />
      {!place.inSource && <RemovedBadge />}
    </View>
  );
}
