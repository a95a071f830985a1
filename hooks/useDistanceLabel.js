import { useStore } from 'zustand';

import { metersToPlace } from '../utils/datum';
import { distanceLabel } from '../utils/text';
import { useAppParts } from './useAppParts';

/** How far a place is, or null. The caller redraws only when the rounded text changes. */
export const useDistanceLabel = (place) =>
  useStore(useAppParts().position.store, ({ fix }) => fix && distanceLabel(metersToPlace(fix, place)));
