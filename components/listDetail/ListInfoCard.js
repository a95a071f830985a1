import { useState } from 'react';
import { View } from 'react-native';

import { ERROR_MESSAGES } from '../../constants/messages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMinute } from '../../hooks/useMinute';
import { useRefresh } from '../../hooks/useRefresh';
import { useToast } from '../../hooks/useToast';
import { ageLabel, countOf, numberLabel } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import DiscButton from '../DiscButton';
import NoticeBanner from '../NoticeBanner';
import VisitedBar from '../VisitedBar';

export default function ListInfoCard({ list, firstShortfalls }) {
  const isOnline = useIsOnline();
  const now = useMinute();
  const toast = useToast();
  const [shortfalls, setShortfalls] = useState(firstShortfalls);
  const [refresh, isRefreshing] = useRefresh((outcome) => {
    toast(outcome.message);
    setShortfalls(outcome.shortfalls);
  });
  const counts = [countOf(list.placeCount, 'place'), `${numberLabel(list.visitedCount)} visited`];

  return (
    <View className="gap-3 px-5 pt-1">
      <View className="absolute inset-x-0 top-0 h-14 rounded-b-slab" style={{ backgroundColor: list.themeColor }} />
      <Card>
        <AppText variant="display" role="heading" numberOfLines={3}>
          {list.name}
        </AppText>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <AppText variant="chip">{[...counts, ...(list.alertsEnabled ? [] : ['Alerts off'])].join(' · ')}</AppText>
            <AppText variant="meta">Refreshed {ageLabel(list.lastRefreshedAt, now)}</AppText>
          </View>
          <DiscButton
            icon="refresh"
            label="Refresh"
            isBusy={isRefreshing}
            isDisabled={!isOnline}
            onPress={() => refresh(list)}
          />
        </View>
        <VisitedBar list={list} />
      </Card>
      {!isOnline && <NoticeBanner icon="cloud-offline" title={ERROR_MESSAGES['refresh-offline']} />}
      {shortfalls.map((shortfall) => (
        <NoticeBanner key={shortfall} title={shortfall} />
      ))}
    </View>
  );
}
