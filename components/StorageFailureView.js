import { useState } from 'react';

import { useAppParts } from '../hooks/useAppParts';
import { useLibrary } from '../hooks/useLibrary';
import { messageFor } from '../utils/errors';
import EraseSheet from './EraseSheet';
import FailureView from './FailureView';
import PillButton from './PillButton';

/** Shown when the stored data cannot be opened. Starting over is the user's choice, never the app's. */
export default function StorageFailureView() {
  const { reopen } = useAppParts();
  const error = useLibrary((state) => state.error);
  const [isErasing, setErasing] = useState(false);
  return (
    <FailureView
      title="Can't open your places"
      detail={messageFor(error)}
      onRetry={reopen}
      sheet={isErasing && <EraseSheet onClose={() => setErasing(false)} />}
    >
      <PillButton kind="plain" label="Delete all data" onPress={() => setErasing(true)} />
    </FailureView>
  );
}
