import { useMemo } from 'react';
import { View } from 'react-native';

import { useFix } from '../../hooks/useFix';
import { nearestUnvisited } from '../../utils/placeQueries';
import { distanceLabel } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import CategoryDisc from '../CategoryDisc';

const HEADING = 'Nearest unvisited';

export default function NearestTile({ lists, onOpen }) {
  const fix = useFix();
  const nearest = useMemo(() => fix && nearestUnvisited(lists, fix), [lists, fix]);

  if (!nearest) {
    const isAllVisited = lists.every((list) => list.visitedCount === list.placeCount);
    return (
      <Card heading={HEADING}>
        <AppText>
          {isAllVisited ? 'Nothing left to visit. Time for a new list.' : 'Shows once Pinnear knows where you are.'}
        </AppText>
      </Card>
    );
  }

  const { place, list, meters } = nearest;
  const details = `${distanceLabel(meters)} away · ${list.name}`;
  return (
    <Card heading={HEADING} label={`${HEADING}: ${place.name}, ${details}`} onPress={() => onOpen(place.id)}>
      <View className="flex-row items-center gap-3">
        <CategoryDisc category={place.category} />
        <View className="flex-1">
          <AppText variant="card" numberOfLines={2}>
            {place.name}
          </AppText>
          <AppText variant="meta" numberOfLines={1}>
            {details}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
