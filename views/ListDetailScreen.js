import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';

import ListBar from '../components/listDetail/ListBar';
import ListInfoCard from '../components/listDetail/ListInfoCard';
import ListMenuSheet from '../components/listDetail/ListMenuSheet';
import PlaceRows from '../components/listDetail/PlaceRows';
import PlaceSheet from '../components/place/PlaceSheet';
import Screen from '../components/Screen';
import { useLibrary } from '../hooks/useLibrary';
import { findPlace } from '../utils/placeQueries';

export default function ListDetailScreen({ navigation, route }) {
  const { listId, shortfalls = [] } = route.params;
  const list = useLibrary((state) => state.lists.find(({ id }) => id === listId));
  const isFocused = useIsFocused();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [chosen, setChosen] = useState(null);
  const handleOpen = useCallback((placeId) => setChosen({ placeId }), []);
  const handleDelete = useCallback((placeId) => setChosen({ placeId, isOnlyDeleting: true }), []);

  useEffect(() => {
    if (!list && isFocused) navigation.goBack();
  }, [list, isFocused, navigation]);
  if (!list) return <Screen />;

  const open = findPlace([list], chosen?.placeId);
  const menu = isMenuOpen && <ListMenuSheet list={list} onClose={() => setMenuOpen(false)} />;
  return (
    <Screen
      sheet={
        open ? <PlaceSheet {...open} isOnlyDeleting={chosen.isOnlyDeleting} onClose={() => setChosen(null)} /> : menu
      }
    >
      {/* Every list colour is bright, in both themes. */}
      {isFocused && <StatusBar style="dark" />}
      <ListBar list={list} onMenu={() => setMenuOpen(true)} />
      <PlaceRows places={list.places} onOpen={handleOpen} onDelete={handleDelete}>
        <ListInfoCard list={list} firstShortfalls={shortfalls} />
      </PlaceRows>
    </Screen>
  );
}
