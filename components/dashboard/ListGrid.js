import { useWindowDimensions, View } from 'react-native';

import ListTile from './ListTile';

const TWO_COLUMN_FONT_SCALE_MAX = 1.3;

export default function ListGrid({ lists, onOpen }) {
  const width = useWindowDimensions().fontScale > TWO_COLUMN_FONT_SCALE_MAX ? 'w-full' : 'w-1/2';
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {lists.map((list) => (
        <View key={list.id} className={`p-1.5 ${width}`}>
          <ListTile list={list} onPress={() => onOpen(list.id)} />
        </View>
      ))}
    </View>
  );
}
