import { useEffect, useState } from 'react';

import { useAppParts } from './useAppParts';

const MINUTE_MS = 60_000;

/** The time, moving on once a minute. */
export function useMinute() {
  const { clock } = useAppParts();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.every(MINUTE_MS, () => setNow(clock.now())), [clock]);
  return now;
}
