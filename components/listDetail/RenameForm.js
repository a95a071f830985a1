import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useAppParts } from '../../hooks/useAppParts';
import ListNameField from '../ListNameField';
import PillButton from '../PillButton';

export default function RenameForm({ list, onDone, onCancel }) {
  const { library } = useAppParts();
  const [name, setName] = useState(list.name);
  const [handleSave] = useAction(async () => {
    await library.renameList(list.id, name);
    onDone();
  });
  return (
    <>
      <ListNameField value={name} onChangeText={setName} onSubmitEditing={handleSave} autoFocus />
      <PillButton label="Save" isDisabled={!name.trim()} onPress={handleSave} />
      <PillButton kind="outline" label="Cancel" onPress={onCancel} />
    </>
  );
}
