import { View } from 'react-native';

import { useAction } from '../hooks/useAction';
import AppText from './AppText';
import PillButton from './PillButton';
import SheetTitle from './SheetTitle';

/** The content of a sheet that asks before deleting. Cancel goes where a double tap on the opening button would land. */
export default function DeletePrompt({ title, detail, confirmLabel, isCancelFirst, onConfirm, onCancel }) {
  const [handleConfirm, isBusy] = useAction(onConfirm);
  return (
    <>
      <SheetTitle>{title}</SheetTitle>
      <AppText className="mb-2">{detail}</AppText>
      <View className={`gap-3 ${isCancelFirst ? 'flex-col-reverse' : ''}`}>
        <PillButton kind="danger" label={confirmLabel} isBusy={isBusy} onPress={() => handleConfirm()} />
        <PillButton kind="outline" label="Cancel" onPress={onCancel} />
      </View>
    </>
  );
}
