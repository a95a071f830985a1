import L from 'leaflet';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ZONE_ID } from '../../constants/monitoring';
import { gpsPointOf } from '../../utils/datum';
import { countOf } from '../../utils/text';
import { USER_DOT } from '../map/LeafletSurface';
import { latLngOf, useLeafletMap } from '../map/useLeafletMap';
import { SAMPLE_WALK } from '../samples/sampleWalk';

const CLICK_TAKES_MS = 120_000;
const WALK_LINE = SAMPLE_WALK.map(latLngOf);
const REGION = { color: '#00a3ab', weight: 1.5, fillOpacity: 0.12, interactive: false, className: 'sim-region' };
const ZONE = { color: '#a97bff', weight: 2, dashArray: '6 6', fill: false, interactive: false };

function describe(regions) {
  const places = regions.filter(({ placeId }) => placeId !== ZONE_ID);
  const zone = regions.find(({ placeId }) => placeId === ZONE_ID);
  if (places.length === 0) return 'No regions registered.';
  return `${countOf(places.length, 'region')} of ${places[0].radiusMeters} m, recompute zone ${zone?.radiusMeters ?? 0} m (dashed).`;
}

function useLayers(map, source, draw) {
  useEffect(() => {
    const group = map && L.layerGroup(draw(source)).addTo(map);
    return () => group?.remove();
  }, [map, source, draw]);
}

const drawRegions = (regions) =>
  regions.map((region) =>
    L.circle(latLngOf(region), { ...(region.placeId === ZONE_ID ? ZONE : REGION), radius: region.radiusMeters }),
  );
const drawPhone = (position) => [L.circleMarker(latLngOf(position), USER_DOT)];

/** Every saved place as a dot, on a canvas because there can be thousands. They stay while the app is not running. */
function followPlaces(map, phone) {
  const group = L.layerGroup().addTo(map);
  const style = { renderer: L.canvas(), radius: 3, stroke: false, fillOpacity: 1, interactive: false };
  let stop;
  function draw({ status, lists }) {
    if (status !== 'ready') return;
    group.clearLayers();
    for (const { places, themeColor } of lists) {
      for (const place of places) {
        L.circleMarker(latLngOf(gpsPointOf(place)), { ...style, fillColor: place.visited ? '#999' : themeColor }).addTo(
          group,
        );
      }
    }
  }
  function follow({ app }, before) {
    if (!app || app === before?.app) return;
    stop?.();
    stop = app.library.store.subscribe(draw);
    draw(app.library.store.getState());
  }
  follow(phone.store.getState());
  map.on('unload', phone.store.subscribe(follow)).on('unload', () => stop?.());
}

export default function WorldMap({ phone }) {
  const regions = useStore(phone.store, (state) => state.regions);
  const position = useStore(phone.store, (state) => state.position);
  const [map, attach] = useLeafletMap((created) => {
    created.fitBounds(WALK_LINE, { padding: [40, 40] });
    [L.control.zoom(), L.control.scale({ imperial: false })].forEach((control) => control.addTo(created));
    L.polyline(WALK_LINE, { color: '#888', weight: 2, dashArray: '2 6', interactive: false }).addTo(created);
    created.on('click', ({ latlng }) =>
      phone.moveTo({ latitude: latlng.lat, longitude: latlng.wrap().lng }, CLICK_TAKES_MS),
    );
    followPlaces(created, phone);
  });
  useLayers(map, regions, drawRegions);
  useLayers(map, position, drawPhone);

  return (
    <>
      <div ref={attach} role="group" aria-label="World map" className="sim-map sim-world-map" />
      <small>
        Click to move the phone. <span role="status">{describe(regions)}</span>
      </small>
    </>
  );
}
