// Turns lists into the few markers that a frame of the map needs.
import Supercluster from 'supercluster';

import { countOf } from './text';

/**
 * @typedef {import('./distance').Point & {key: string, label: string, color: string | null}} MarkerBase `color` is the
 *   list's theme, or null for a cluster of several lists.
 * @typedef {MarkerBase & ({place: import('./records').Place} | {clusterId: number, count: number})} MapMarker
 */

const TILE_DP = 256;
const CLUSTER_RADIUS_DP = 44;
// Places that still overlap here are in one building. Their cluster opens as a list.
const ZOOM_MAX = 18;
// Markers are ready a little beyond the edge, so that a short pan shows no gap.
const OVERSCAN = 0.56;

/** Changes whenever a place may have been added, removed or moved. */
export const layoutKeyOf = (lists) => lists.map((list) => [list.id, list.placeCount, list.lastRefreshedAt]).join();

/** The result serves any later `lists` with the same layout key. */
export function clusterPlaces(laidOut) {
  const index = new Supercluster({
    extent: TILE_DP,
    radius: CLUSTER_RADIUS_DP,
    maxZoom: ZOOM_MAX,
    map: ({ listAt }) => ({ listAt }),
    reduce(cluster, { listAt }) {
      if (cluster.listAt !== listAt) cluster.listAt = -1;
    },
  }).load(
    laidOut.flatMap((list, listAt) =>
      list.places.map(({ latitude, longitude }, placeAt) => ({
        type: 'Feature',
        properties: { listAt, placeAt },
        geometry: { type: 'Point', coordinates: [longitude, latitude] },
      })),
    ),
  );

  const placeOf = (lists, { listAt, placeAt }) => lists[listAt].places[placeAt];

  function markerOf(lists, { properties, geometry }) {
    const [longitude, latitude] = geometry.coordinates;
    const base = { latitude, longitude, color: lists[properties.listAt]?.themeColor ?? null };
    if (properties.cluster) {
      const { cluster_id: clusterId, point_count: count } = properties;
      return { ...base, key: `cluster-${clusterId}`, label: `Group of ${countOf(count, 'place')}`, clusterId, count };
    }
    const place = placeOf(lists, properties);
    return { ...base, key: place.id, label: place.visited ? `${place.name}, visited` : place.name, place };
  }

  return {
    /** @returns {MapMarker[]} */
    markersIn(lists, { latitude, longitude, latitudeDelta, longitudeDelta }, widthDp) {
      // Google's map reports a negative width while the date line is in view.
      const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
      const [across, down] = [span * OVERSCAN, latitudeDelta * OVERSCAN];
      const zoom = Math.round(Math.log2((360 * widthDp) / (TILE_DP * span)));
      const box = [longitude - across, latitude - down, longitude + across, latitude + down];
      return index.getClusters(box, Math.min(zoom, ZOOM_MAX)).map((feature) => markerOf(lists, feature));
    },

    /** The frame in which a cluster comes apart, or null if it never does. */
    frameToSplit({ clusterId, latitude, longitude }, widthDp) {
      const zoom = index.getClusterExpansionZoom(clusterId);
      const longitudeDelta = (360 * widthDp) / (TILE_DP * 2 ** zoom);
      return zoom > ZOOM_MAX ? null : { latitude, longitude, longitudeDelta, latitudeDelta: longitudeDelta / 4 };
    },

    placesIn: (lists, { clusterId }) =>
      index.getLeaves(clusterId, Infinity).map(({ properties }) => placeOf(lists, properties)),
  };
}
