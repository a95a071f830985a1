import { useAction } from '../../hooks/useAction';
import { useAppParts } from '../../hooks/useAppParts';
import { AppError } from '../../utils/errors';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import PillButton from '../PillButton';
import SheetTitle from '../SheetTitle';

export default function UnreadableListSheet({ listId, onClose }) {
  const { library, reopen } = useAppParts();
  const [handleDelete] = useAction(() => library.deleteList(listId));
  const [handleRetry, isRetrying] = useAction(async () => {
    await reopen();
    if (library.store.getState().unreadableLists.some(({ id }) => id === listId)) throw new AppError('read-failed');
  });
  return (
    <BottomSheet label="Unreadable list" onClose={onClose}>
      <SheetTitle>{"This list won't open"}</SheetTitle>
      <AppText className="mb-2">
        It is still on your phone, untouched. If trying again never helps, delete it and import it afresh. Its visited
        marks go with it.
      </AppText>
      <PillButton label="Try again" isBusy={isRetrying} onPress={handleRetry} />
      <PillButton kind="danger" label="Delete list" onPress={handleDelete} />
    </BottomSheet>
  );
}
