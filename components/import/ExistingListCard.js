import { useRefresh } from '../../hooks/useRefresh';
import AppText from '../AppText';
import Card from '../Card';
import PillButton from '../PillButton';

export default function ExistingListCard({ list, isOnline, onDone }) {
  const [refresh, isBusy] = useRefresh(onDone);
  return (
    <Card>
      <AppText variant="card">Refresh existing list instead?</AppText>
      <AppText>You already have it as “{list.name}”. Refreshing adds its new places and keeps your visits.</AppText>
      <PillButton icon="refresh" label="Refresh" isBusy={isBusy} isDisabled={!isOnline} onPress={() => refresh(list)} />
    </Card>
  );
}
