import { View } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import { useColors } from '../../hooks/useColors';
import AppText from '../AppText';
import Glyph from '../Glyph';

const shortCount = (count) => (count < 1000 ? count : `${Math.floor(count / 1000)}k`);

/** The face of a marker, 44 dp square, centred on its position. */
export default function MapPin({ marker, isSelected }) {
  const { place, count } = marker;
  const [grey, mixed] = useColors('visited', 'teal-end');
  const size = isSelected ? 'size-11' : place ? 'size-8' : 'size-10';
  return (
    <View className="size-11 items-center justify-center">
      <View
        className={`items-center justify-center rounded-full border-2 border-snow ${size}`}
        style={{ backgroundColor: place?.visited ? grey : (marker.color ?? mixed) }}
      >
        {place ? (
          <Glyph
            name={place.visited ? 'checkmark' : CATEGORIES[place.category].icon}
            size={isSelected ? 22 : 16}
            tone="ink"
          />
        ) : (
          <AppText variant="chip" tone="ink" allowFontScaling={false}>
            {shortCount(count)}
          </AppText>
        )}
      </View>
    </View>
  );
}
