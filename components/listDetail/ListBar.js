import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CATEGORIES } from '../../constants/categories';
import BackDisc from '../BackDisc';
import DiscButton from '../DiscButton';
import Glyph from '../Glyph';

/** The top of the hero, which stays while the rows scroll. */
export default function ListBar({ list, onMenu }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center justify-between px-5 pb-3"
      style={{ paddingTop: insets.top + 12, backgroundColor: list.themeColor }}
    >
      <BackDisc isFloating />
      <Glyph name={CATEGORIES[list.dominantCategory].icon} size={28} tone="ink" />
      <DiscButton icon="ellipsis-horizontal" label="List menu" isFloating onPress={onMenu} />
    </View>
  );
}
