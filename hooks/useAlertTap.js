import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { AppError } from '../utils/errors';
import { findPlace } from '../utils/placeQueries';
import { useAppParts } from './useAppParts';
import { useAttempt } from './useAttempt';

/** Hands on the place of a tapped alert, once, as soon as `isReady`. A tap can come long before that. */
export function useAlertTap(isReady, onPlace) {
  const { taps, library } = useAppParts();
  const attempt = useAttempt();
  const { placeId, clear } = useStore(taps);

  const handleTap = useEffectEvent(() => {
    clear();
    attempt(() => {
      if (!findPlace(library.store.getState().lists, placeId)) throw new AppError('gone');
      onPlace(placeId);
    });
  });

  useEffect(() => {
    if (isReady && placeId) handleTap();
  }, [isReady, placeId]);
}
