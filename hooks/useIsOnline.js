import { useStore } from 'zustand';

import { useAppParts } from './useAppParts';

export const useIsOnline = () => useStore(useAppParts().network, (state) => state.isOnline);
