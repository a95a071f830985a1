import { memo, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAction } from '../../hooks/useAction';
import { useAppParts } from '../../hooks/useAppParts';
import Control from '../Control';
import Glyph from '../Glyph';
import PlaceSummary from '../place/PlaceSummary';
import SwipeAction from './SwipeAction';

// The default spring is slow to settle, and the row takes no tap until it has stopped.
const SNAP = { mass: 1, damping: 60, stiffness: 900 };

/** Both swipe actions are also reachable without swiping: by the check mark, and in the Place Sheet. */
export default memo(function PlaceRow({ place, onOpen, onDelete }) {
  const { library } = useAppParts();
  const swipeable = useRef(null);
  const [swipedId, setSwipedId] = useState(null);
  const isSwiped = swipedId === place.id;
  const [toggleVisited] = useAction(() => library.setVisited(place.id, !place.visited));

  // A search hands this row another place, which the user did not swipe.
  useLayoutEffect(() => {
    if (swipedId && !isSwiped) swipeable.current.close();
  }, [swipedId, isSwiped]);

  function handleSwipedVisit() {
    swipeable.current.close();
    toggleVisited();
  }

  function handleSwipedDelete() {
    swipeable.current.close();
    onDelete(place.id);
  }

  return (
    <View className="mx-5 mb-2 overflow-hidden rounded-card">
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        animationOptions={SNAP}
        onSwipeableOpenStartDrag={() => setSwipedId(place.id)}
        onSwipeableClose={() => setSwipedId(null)}
        // Both on one side: Swipeable lays its right actions over its left ones, where they swallow the taps.
        renderRightActions={() => (
          <View className="w-36 flex-row gap-1.5 pl-1.5">
            {isSwiped && (
              <>
                <SwipeAction
                  icon={place.visited ? 'arrow-undo' : 'checkmark'}
                  label={place.visited ? 'Unmark' : 'Visited'}
                  onPress={handleSwipedVisit}
                />
                <SwipeAction isDanger icon="trash" label="Delete" onPress={handleSwipedDelete} />
              </>
            )}
          </View>
        )}
      >
        <View className="flex-row items-center rounded-card border border-hairline bg-card pr-1 pl-3">
          <PlaceSummary place={place} onPress={() => isSwiped || onOpen(place.id)} />
          <Control
            role="checkbox"
            label={`Visited: ${place.name}`}
            aria-checked={place.visited}
            onPress={() => isSwiped || toggleVisited()}
            className="items-center justify-center self-stretch"
          >
            <Glyph
              name={place.visited ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              tone={place.visited ? 'accent' : 'track'}
            />
          </Control>
        </View>
      </Swipeable>
    </View>
  );
});
