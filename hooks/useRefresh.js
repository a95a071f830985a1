import { useEffect, useRef } from 'react';

import { useAction } from './useAction';
import { useAppParts } from './useAppParts';

/** Refreshes a list and hands on the outcome. Leaving the screen cancels the fetch. */
export function useRefresh(onRefreshed) {
  const { importer } = useAppParts();
  const controller = useRef(null);
  useEffect(() => () => controller.current?.abort(), []);

  return useAction(async (list) => {
    controller.current = new AbortController();
    onRefreshed(await importer.refresh(list, controller.current.signal));
  });
}
