import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlaceOrder } from '../../hooks/usePlaceOrder';
import { filterPlaces } from '../../utils/placeQueries';
import EmptyNote from '../EmptyNote';
import Segments from '../Segments';
import TextField from '../TextField';
import PlaceRow from './PlaceRow';

const FILTERS = [
  { value: 'all', text: 'All' },
  { value: 'unvisited', text: 'Unvisited' },
  { value: 'visited', text: 'Visited' },
];

const EMPTY_NOTES = {
  search: { icon: 'search', title: 'No matches', detail: 'Try fewer letters, or another filter.' },
  all: { icon: 'location', title: 'No places left', detail: 'Save more to this list in Google Maps, then refresh.' },
  unvisited: { icon: 'trophy', title: 'All visited', detail: "You've been to every place on this list." },
  visited: { icon: 'footsteps', title: 'Nothing visited yet', detail: "Tap a place's circle once you've been there." },
};

// Mounting a swipeable row costs far more than giving it another place, and each key of a search changes them all.
const byPosition = (_, index) => String(index);

/** The searchable, filterable rows of a list. `children` scroll away above them. */
export default function PlaceRows({ places, onOpen, onDelete, children }) {
  const insets = useSafeAreaInsets();
  const rows = useRef(null);
  const searchTop = useRef(0);
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const { ordered, hold, reorder } = usePlaceOrder(places);
  const shown = useMemo(() => filterPlaces(ordered, filter, settledQuery), [ordered, filter, settledQuery]);

  const renderRow = useCallback(
    ({ item }) => <PlaceRow place={item} onOpen={onOpen} onDelete={onDelete} />,
    [onOpen, onDelete],
  );

  function handleFilter(value) {
    reorder();
    setFilter(value);
  }

  const emptyReason = places.length === 0 ? 'all' : settledQuery.trim() ? 'search' : filter;
  return (
    <FlatList
      ref={rows}
      data={shown}
      renderItem={renderRow}
      keyExtractor={byPosition}
      windowSize={5}
      onTouchStart={hold}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
      ListEmptyComponent={<EmptyNote {...EMPTY_NOTES[emptyReason]} />}
      ListHeaderComponent={
        <>
          {children}
          <View className="gap-3 px-5 py-3" onLayout={({ nativeEvent }) => (searchTop.current = nativeEvent.layout.y)}>
            <TextField
              label="Search places"
              icon="search"
              placeholder="Search places"
              value={query}
              onChangeText={setQuery}
              // Brings the field to the top, which leaves room for the matches above the keyboard.
              onPress={() => rows.current.scrollToOffset({ offset: searchTop.current })}
              autoCorrect={false}
              enterKeyHint="search"
            />
            <Segments label="Show" choices={FILTERS} value={filter} onChange={handleFilter} />
          </View>
        </>
      }
    />
  );
}
