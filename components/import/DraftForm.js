import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useAppParts } from '../../hooks/useAppParts';
import { shortfallsOf } from '../../utils/importReport';
import { countOf } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import ListNameField from '../ListNameField';
import NoticeBanner from '../NoticeBanner';
import PillButton from '../PillButton';

/** The preview of a fetched list, which the user can rename and confirm. */
export default function DraftForm({ draft, isOnline, onDone }) {
  const { importer } = useAppParts();
  const [name, setName] = useState(draft.fetched.name);
  const [handleConfirm, isSaving] = useAction(async () => onDone(await importer.confirm(draft, name)));
  return (
    <>
      <Card>
        <AppText variant="card">{countOf(draft.fetched.places.length, 'place')}</AppText>
        <ListNameField value={name} onChangeText={setName} />
      </Card>
      {shortfallsOf(draft.fetched).map((shortfall) => (
        <NoticeBanner key={shortfall} title={shortfall} />
      ))}
      <PillButton label="Confirm" isBusy={isSaving} isDisabled={!isOnline || !name.trim()} onPress={handleConfirm} />
    </>
  );
}
