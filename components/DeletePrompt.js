import { useAction } from '../hooks/useAction';
import AppText from './AppText';
import PillButton from './PillButton';
import SheetTitle from './SheetTitle';

/** The content of a sheet that asks before something is deleted. */
export default function DeletePrompt({ title, detail, confirmLabel, onConfirm, onCancel }) {
  const [handleConfirm, isBusy] = useAction(onConfirm);
  return (
    <>
      <SheetTitle>{title}</SheetTitle>
      <AppText className="mb-2">{detail}</AppText>
      <PillButton kind="danger" label={confirmLabel} isBusy={isBusy} onPress={() => handleConfirm()} />
      <PillButton kind="outline" label="Cancel" onPress={onCancel} />
    </>
  );
}
