import { View } from 'react-native';

import { CATEGORIES } from '../constants/categories';
import Glyph from './Glyph';

export default function CategoryDisc({ category }) {
  const { icon, color } = CATEGORIES[category];
  return (
    <View className="size-10 items-center justify-center rounded-full" style={{ backgroundColor: color }}>
      <Glyph name={icon} size={19} tone="ink" />
    </View>
  );
}
