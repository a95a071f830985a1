import { useStore } from 'zustand';

import { useAppParts } from './useAppParts';

/** The phone's permissions. Both parts are null until they have first been read. */
export const useAccess = () => useStore(useAppParts().permissions.store);
