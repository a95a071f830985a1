import { useCallback } from 'react';

import { messageFor } from '../utils/errors';
import { useToast } from './useToast';

/** Gives a function that runs some work and tells the user if it fails. */
export function useAttempt() {
  const toast = useToast();
  return useCallback(
    async (work) => {
      try {
        await work();
      } catch (error) {
        if (error?.code !== 'cancelled') toast(messageFor(error), { isError: true });
      }
    },
    [toast],
  );
}
