import { useEffect, useMemo, useState } from 'react';

import { AppError } from '../utils/errors';
import { readListLink } from '../utils/listLink';
import { useAppParts } from './useAppParts';

// Long enough that typing a link by hand does not make a request for each letter.
const TYPING_PAUSE_MS = 300;

/**
 * Reads the list behind the text as soon as it holds a link. Another link, or leaving the screen, cancels the fetch.
 * @returns {{isLoading?: boolean, error?: Error, retry?: () => void, draft?: object, existing?: object}}
 */
export function useListPreview(text, isOnline) {
  const { importer } = useAppParts();
  const { kind, url } = useMemo(() => readListLink(text), [text]);
  const [answer, setAnswer] = useState(null);
  const isAnswered = answer !== null && answer.url === url;

  useEffect(() => {
    if (!url || !isOnline || isAnswered) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const result = await importer.preview(url, controller.signal).catch((error) => ({ error }));
      if (!controller.signal.aborted) setAnswer({ url, ...result });
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [importer, url, isOnline, isAnswered]);

  if (text.trim() === '') return {};
  if (!url) return { error: new AppError(kind) };
  if (!isAnswered) return { isLoading: isOnline };
  return { ...answer, retry: answer.error && (() => setAnswer(null)) };
}
