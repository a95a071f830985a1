import { useStore } from 'zustand';

import { useAppParts } from './useAppParts';

/** @type {<T>(select: (state: import('../services/createLibraryStore').LibraryState) => T) => T} */
export const useLibrary = (select) => useStore(useAppParts().library.store, select);
