import { FlatList } from 'react-native';

import { countOf } from '../../utils/text';
import BottomSheet from '../BottomSheet';
import PlaceSummary from '../place/PlaceSummary';
import SheetTitle from '../SheetTitle';

/** Places so close together that no zoom parts their pins. */
export default function StackSheet({ places, onOpen, onClose }) {
  const title = `${countOf(places.length, 'place')} here`;
  return (
    <BottomSheet label={title} onClose={onClose} hasOwnScroll>
      <SheetTitle>{title}</SheetTitle>
      <FlatList
        data={places}
        renderItem={({ item }) => <PlaceSummary place={item} onPress={() => onOpen(item.id)} />}
      />
    </BottomSheet>
  );
}
