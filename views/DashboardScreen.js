import { useState } from 'react';

import Card from '../components/Card';
import ListGrid from '../components/dashboard/ListGrid';
import MonitoringTile from '../components/dashboard/MonitoringTile';
import NearestTile from '../components/dashboard/NearestTile';
import UnreadableListSheet from '../components/dashboard/UnreadableListSheet';
import DiscButton from '../components/DiscButton';
import EmptyNote from '../components/EmptyNote';
import NoticeBanner from '../components/NoticeBanner';
import ProblemBanners from '../components/ProblemBanners';
import SlabScreen from '../components/SlabScreen';
import { useLibrary } from '../hooks/useLibrary';

export default function DashboardScreen({ navigation }) {
  const lists = useLibrary((state) => state.lists);
  const unreadableLists = useLibrary((state) => state.unreadableLists);
  const [mendingId, setMendingId] = useState(null);
  const isMending = unreadableLists.some(({ id }) => id === mendingId);
  const handleImport = () => navigation.navigate('Import');

  return (
    <SlabScreen
      title="Pinnear"
      hasSky
      sheet={isMending && <UnreadableListSheet listId={mendingId} onClose={() => setMendingId(null)} />}
      actions={
        <>
          <DiscButton icon="map" label="Map" onPress={() => navigation.navigate('Map')} />
          <DiscButton icon="add" label="Import a list" onPress={handleImport} />
          <DiscButton icon="settings-sharp" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
    >
      <ProblemBanners />
      {unreadableLists.map(({ id, name }) => (
        <NoticeBanner
          key={id}
          title={`Couldn't open ${name ? `“${name}”` : 'one of your lists'}`}
          action="See what you can do"
          onAction={() => setMendingId(id)}
        />
      ))}
      {lists.length > 0 && (
        <>
          <MonitoringTile />
          <NearestTile lists={lists} onOpen={(placeId) => navigation.navigate('Map', { placeId })} />
          <ListGrid lists={lists} onOpen={(listId) => navigation.navigate('ListDetail', { listId })} />
        </>
      )}
      {lists.length + unreadableLists.length === 0 && (
        <Card onPress={handleImport}>
          <EmptyNote
            icon="add"
            title="Import your first list"
            detail="Paste the share link of a Google Maps list, and hear when its places are near."
          />
        </Card>
      )}
    </SlabScreen>
  );
}
