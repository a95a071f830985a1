import { useState } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useAppParts } from '../../hooks/useAppParts';
import BottomSheet from '../BottomSheet';
import DeletePrompt from '../DeletePrompt';
import PillButton from '../PillButton';
import SwitchRow from '../SwitchRow';
import NavigatorMenu from './NavigatorMenu';
import PlaceFacts from './PlaceFacts';

/** With `isOnlyDeleting` it opens at the question, for a row's swipe action. */
export default function PlaceSheet({ place, list, isOnlyDeleting = false, isUndimmed, onClose }) {
  const { library, handoff } = useAppParts();
  const [isDeleting, setDeleting] = useState(isOnlyDeleting);
  const [navigators, setNavigators] = useState(null);
  const [handleOpenIn] = useAction(async () => setNavigators(await handoff.listNavigators(place)));
  const [handleShare] = useAction(() => handoff.share(place));

  return (
    <BottomSheet label={place.name} isUndimmed={isUndimmed} onClose={onClose}>
      {navigators && <NavigatorMenu navigators={navigators} onDone={() => setNavigators(null)} />}
      {isDeleting && (
        <DeletePrompt
          title="Delete this place?"
          detail={`“${place.name}” is removed from Pinnear and won't come back when you refresh. It stays in Google Maps.`}
          confirmLabel="Delete place"
          onConfirm={() => library.deletePlace(place.id)}
          onCancel={isOnlyDeleting ? onClose : () => setDeleting(false)}
        />
      )}
      {!navigators && !isDeleting && (
        <>
          <PlaceFacts place={place} list={list} />
          <SwitchRow
            label="Visited"
            detail="A visited place doesn't alert."
            isOn={place.visited}
            onChange={(isVisited) => library.setVisited(place.id, isVisited)}
          />
          <PillButton icon="navigate" label="Open in…" onPress={handleOpenIn} />
          <View className="flex-row flex-wrap gap-3">
            <PillButton kind="outline" icon="share-outline" label="Share" onPress={handleShare} className="grow" />
            <PillButton kind="danger" icon="trash" label="Delete" onPress={() => setDeleting(true)} className="grow" />
          </View>
        </>
      )}
    </BottomSheet>
  );
}
