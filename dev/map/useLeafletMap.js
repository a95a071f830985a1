import L from 'leaflet';
import { useCallback, useState } from 'react';

export const latLngOf = ({ latitude, longitude }) => [latitude, longitude];

/** A Leaflet map with no tiles, so it needs no key and no network. Gives the map, and the ref for its element. */
export function useLeafletMap(setUp) {
  const [map, setMap] = useState(null);
  const [firstSetUp] = useState(() => setUp);
  const attach = useCallback(
    (element) => {
      const created = L.map(element, {
        attributionControl: false,
        zoomControl: false,
        zoomAnimation: false,
        zoomSnap: 0,
        minZoom: 1,
        maxZoom: 20,
      });
      firstSetUp(created);
      setMap(created);
      return () => created.remove();
    },
    [firstSetUp],
  );
  return [map, attach];
}
