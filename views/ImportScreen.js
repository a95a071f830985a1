import { useState } from 'react';

import AppText from '../components/AppText';
import Card from '../components/Card';
import DraftForm from '../components/import/DraftForm';
import ExistingListCard from '../components/import/ExistingListCard';
import LinkCard from '../components/import/LinkCard';
import NoticeBanner from '../components/NoticeBanner';
import PillButton from '../components/PillButton';
import SlabScreen from '../components/SlabScreen';
import Spinner from '../components/Spinner';
import { ERROR_MESSAGES } from '../constants/messages';
import { useIsOnline } from '../hooks/useIsOnline';
import { useListPreview } from '../hooks/useListPreview';
import { useToast } from '../hooks/useToast';

export default function ImportScreen({ navigation }) {
  const [text, setText] = useState('');
  const isOnline = useIsOnline();
  const toast = useToast();
  const { isLoading, error, retry, draft, existing } = useListPreview(text, isOnline);

  function handleDone({ listId, message, shortfalls }) {
    toast(message);
    // The user may have gone back while a long list was being saved.
    if (navigation.isFocused()) navigation.replace('ListDetail', { listId, shortfalls });
  }

  return (
    <SlabScreen title="Import">
      {!isOnline && <NoticeBanner icon="cloud-offline" title={ERROR_MESSAGES.offline} />}
      <LinkCard text={text} onChange={setText} error={error} onRetry={retry} />
      {isLoading && (
        <Card className="flex-row items-center">
          <Spinner />
          <AppText className="shrink">Reading the list…</AppText>
        </Card>
      )}
      {existing && <ExistingListCard list={existing} isOnline={isOnline} onDone={handleDone} />}
      {draft && <DraftForm draft={draft} isOnline={isOnline} onDone={handleDone} />}
      {!existing && !draft && <PillButton label="Confirm" isDisabled />}
    </SlabScreen>
  );
}
