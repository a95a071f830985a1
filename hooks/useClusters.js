import { useState } from 'react';

import { clusterPlaces, layoutKeyOf } from '../utils/mapMarkers';

/** The cluster index of the lists. Building it is the map's one costly step, so a visit or a rename does not. */
export function useClusters(lists) {
  const key = layoutKeyOf(lists);
  const [built, setBuilt] = useState(() => ({ key, clusters: clusterPlaces(lists) }));
  if (built.key === key) return built.clusters;

  const clusters = clusterPlaces(lists);
  setBuilt({ key, clusters });
  return clusters;
}
