import { useEffect, useMemo, useRef, useState } from 'react';

import { nearestFirst } from '../utils/placeQueries';
import { useAppParts } from './useAppParts';

/**
 * Orders places nearest first, and then holds that order while the user moves: rows must not jump under a finger.
 * @returns {{ordered: object[], hold: () => void, reorder: () => void}} call `hold` on the first touch
 */
export function usePlaceOrder(places) {
  const { store } = useAppParts().position;
  const [origin, setOrigin] = useState(() => store.getState().fix);
  const isHeld = useRef(false);

  // A first fix that arrives after the screen has opened still counts, unless the user has begun to use the list.
  useEffect(() => {
    if (origin) return undefined;
    return store.subscribe(({ fix }) => isHeld.current || setOrigin(fix));
  }, [store, origin]);

  return {
    ordered: useMemo(() => (origin ? nearestFirst(places, origin) : places), [places, origin]),
    hold() {
      isHeld.current = true;
    },
    reorder: () => setOrigin(store.getState().fix),
  };
}
