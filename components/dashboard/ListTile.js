import { View } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import { countryNameOf, flagOf } from '../../utils/countryLabel';
import { countOf, numberLabel } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import Glyph from '../Glyph';
import VisitedBar from '../VisitedBar';

export default function ListTile({ list, onPress }) {
  const places = countOf(list.placeCount, 'place');
  const visited = `${numberLabel(list.visitedCount)} visited`;
  const country = list.topCountryCode && countryNameOf(list.topCountryCode);
  const label = [list.name, places, visited, country, !list.alertsEnabled && 'alerts off'].filter(Boolean).join(', ');
  return (
    <Card label={label} onPress={onPress} className="grow">
      <View
        className="-mx-2 -mt-2 min-h-14 flex-row items-center gap-2 rounded-field px-3"
        style={{ backgroundColor: list.themeColor }}
      >
        <Glyph name={CATEGORIES[list.dominantCategory].icon} size={24} tone="ink" />
        {!list.alertsEnabled && <Glyph name="notifications-off" size={18} tone="ink" />}
        <AppText variant="title" tone="ink" className="ml-auto">
          {flagOf(list.topCountryCode)}
        </AppText>
      </View>
      <AppText variant="button" numberOfLines={2} className="grow">
        {list.name}
      </AppText>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText variant="meta">{places}</AppText>
          <AppText variant="meta">{visited}</AppText>
        </View>
        <VisitedBar list={list} />
      </View>
    </Card>
  );
}
