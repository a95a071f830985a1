import { useAction } from '../../hooks/useAction';
import { useAppParts } from '../../hooks/useAppParts';
import PillButton from '../PillButton';
import SheetTitle from '../SheetTitle';

export default function NavigatorMenu({ navigators, onDone }) {
  const { handoff } = useAppParts();
  const [handleChoice] = useAction(async (choice) => {
    await handoff.openNavigator(choice);
    onDone();
  });
  return (
    <>
      <SheetTitle>Open in…</SheetTitle>
      {navigators.map((choice) => (
        <PillButton key={choice.name} kind="outline" label={choice.name} onPress={() => handleChoice(choice)} />
      ))}
      <PillButton kind="plain" label="Cancel" onPress={onDone} />
    </>
  );
}
