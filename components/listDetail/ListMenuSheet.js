import { useState } from 'react';

import { useAppParts } from '../../hooks/useAppParts';
import { countOf } from '../../utils/text';
import BottomSheet from '../BottomSheet';
import DeletePrompt from '../DeletePrompt';
import PillButton from '../PillButton';
import SheetTitle from '../SheetTitle';
import SwitchRow from '../SwitchRow';
import RenameForm from './RenameForm';

export default function ListMenuSheet({ list, onClose }) {
  const { library } = useAppParts();
  const [page, setPage] = useState('menu');
  const showMenu = () => setPage('menu');

  return (
    // A stray tap beside the keyboard must not throw away a half-typed name.
    <BottomSheet label="List menu" onClose={onClose} isHeld={page === 'rename'}>
      {page === 'menu' && (
        <>
          <SheetTitle>{list.name}</SheetTitle>
          <SwitchRow
            label="Alerts on/off"
            detail={list.alertsEnabled ? "You're alerted near this list's places." : 'This list stays silent.'}
            isOn={list.alertsEnabled}
            onChange={(isOn) => library.setListAlerts(list.id, isOn)}
          />
          <PillButton kind="outline" icon="pencil" label="Rename" onPress={() => setPage('rename')} />
          <PillButton kind="danger" icon="trash" label="Delete list" onPress={() => setPage('delete')} />
        </>
      )}
      {page === 'rename' && <RenameForm list={list} onDone={onClose} onCancel={showMenu} />}
      {page === 'delete' && (
        <DeletePrompt
          title="Delete this list?"
          detail={`“${list.name}” and its ${countOf(list.placeCount, 'place')} are removed from Pinnear, with your visits. The list stays in Google Maps.`}
          confirmLabel="Delete list"
          onConfirm={() => library.deleteList(list.id)}
          onCancel={showMenu}
        />
      )}
    </BottomSheet>
  );
}
