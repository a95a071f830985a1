import { createContext, useMemo } from 'react';

/** What the entry point handed in. It never changes, so nothing redraws through it: state lives in the services' stores. */
export const AppPartsContext = createContext(null);

export function AppPartsProvider({ services, MapSurface, children }) {
  const parts = useMemo(() => ({ ...services, MapSurface }), [services, MapSurface]);
  return <AppPartsContext value={parts}>{children}</AppPartsContext>;
}
