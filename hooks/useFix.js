import { useStore } from 'zustand';

import { useAppParts } from './useAppParts';

/** The phone's position, or null. The caller redraws on every fix, so keep it small. */
export const useFix = () => useStore(useAppParts().position.store, (state) => state.fix);
