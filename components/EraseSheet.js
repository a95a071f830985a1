import { useAppParts } from '../hooks/useAppParts';
import BottomSheet from './BottomSheet';
import DeletePrompt from './DeletePrompt';

export default function EraseSheet({ onClose }) {
  const { eraseEverything } = useAppParts();
  return (
    <BottomSheet label="Delete all data" onClose={onClose}>
      <DeletePrompt
        title="Delete all data?"
        detail="Every list, visit and setting is removed from this phone. Your lists in Google Maps stay as they are. This can't be undone."
        confirmLabel="Delete everything"
        isCancelFirst
        onConfirm={eraseEverything}
        onCancel={onClose}
      />
    </BottomSheet>
  );
}
