import { useAction } from '../../hooks/useAction';
import { useAppParts } from '../../hooks/useAppParts';
import { AppError, messageFor } from '../../utils/errors';
import AppText from '../AppText';
import Card from '../Card';
import PillButton from '../PillButton';
import TextField from '../TextField';

export default function LinkCard({ text, onChange, error, onRetry }) {
  const { readClipboard } = useAppParts();
  const [handlePaste] = useAction(async () => {
    const copied = await readClipboard();
    if (!copied.trim()) throw new AppError('nothing-copied');
    onChange(copied);
  });

  return (
    <Card>
      {/* Multiline, because a one-line field drops the breaks in share text and glues its words to the link. */}
      <TextField
        label="List link"
        placeholder="https://maps.app.goo.gl/…"
        value={text}
        onChangeText={onChange}
        error={error && messageFor(error)}
        multiline
        submitBehavior="blurAndSubmit"
        inputMode="url"
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {text === '' && <AppText variant="meta">In Google Maps, open a saved list, tap Share and copy the link.</AppText>}
      {onRetry && <PillButton kind="outline" icon="refresh" label="Try again" onPress={onRetry} />}
      <PillButton kind="outline" icon="clipboard-outline" label="Paste" onPress={handlePaste} />
    </Card>
  );
}
