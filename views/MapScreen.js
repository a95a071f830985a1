import { useMemo, useState } from 'react';

import CentredCard from '../components/CentredCard';
import MapBar from '../components/map/MapBar';
import PlaceMap from '../components/map/PlaceMap';
import StackSheet from '../components/map/StackSheet';
import PillButton from '../components/PillButton';
import PlaceSheet from '../components/place/PlaceSheet';
import Screen from '../components/Screen';
import { useAppParts } from '../hooks/useAppParts';
import { useLibrary } from '../hooks/useLibrary';
import { findPlace } from '../utils/placeQueries';

function MapVisit({ focusId, onImport }) {
  const { MapSurface } = useAppParts();
  const lists = useLibrary((state) => state.lists);
  const [listId, setListId] = useState(null);
  const [openId, setOpenId] = useState(focusId);
  const [stack, setStack] = useState(null);
  const shownLists = useMemo(() => (listId ? lists.filter(({ id }) => id === listId) : lists), [lists, listId]);
  const open = findPlace(lists, openId);

  function handleOpen(placeId) {
    setStack(null);
    setOpenId(placeId);
  }

  const stackSheet = stack && <StackSheet places={stack} onOpen={handleOpen} onClose={() => setStack(null)} />;
  const hasMap = Boolean(MapSurface) && lists.length > 0;
  return (
    <Screen sheet={open ? <PlaceSheet {...open} isUndimmed onClose={() => setOpenId(null)} /> : stackSheet}>
      {hasMap && (
        <PlaceMap
          lists={shownLists}
          listId={listId}
          focus={open?.place}
          selectedId={openId}
          onOpenPlace={handleOpen}
          onOpenStack={setStack}
        />
      )}
      {!MapSurface && (
        <CentredCard
          icon="map"
          title="No map in this build"
          detail="It was made without a Google Maps key. Your lists, alerts and directions all still work."
        />
      )}
      {MapSurface && !hasMap && (
        <CentredCard icon="map" title="No places yet" detail="Import a list and its places show up here.">
          <PillButton label="Import a list" onPress={onImport} />
        </CentredCard>
      )}
      <MapBar lists={hasMap ? lists : []} listId={listId} onChoose={setListId} />
    </Screen>
  );
}

/** Each tapped alert starts afresh on its place, also when the map is already open. */
export default function MapScreen({ navigation, route }) {
  const { placeId = null, tappedAt } = route.params ?? {};
  return <MapVisit key={tappedAt} focusId={placeId} onImport={() => navigation.replace('Import')} />;
}
