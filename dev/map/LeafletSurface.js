import L from 'leaflet';
import { useEffect, useImperativeHandle, useState } from 'react';
import { createPortal } from 'react-dom';

import MapPin from '../../components/map/MapPin';
import { useColors } from '../../hooks/useColors';
import { latLngOf, useLeafletMap } from './useLeafletMap';

export const USER_DOT = { radius: 7, color: '#fff', fillColor: '#1a73e8', fillOpacity: 1, interactive: false };

const boundsOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
  [-0.5, 0.5].map((side) => [latitude + side * latitudeDelta, longitude + side * longitudeDelta]);

function frameOf(map) {
  const bounds = map.getBounds();
  const { lat, lng } = bounds.getCenter();
  const latitudeDelta = bounds.getNorth() - bounds.getSouth();
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta: bounds.getEast() - bounds.getWest() };
}

function LeafletMarker({ map, marker, isSelected, onPress }) {
  const [element] = useState(() => document.createElement('div'));
  const { latitude, longitude } = marker;
  useEffect(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [44, 44] });
    const layer = L.marker([latitude, longitude], { icon, keyboard: false }).addTo(map);
    return () => layer.remove();
  }, [map, element, latitude, longitude]);

  return createPortal(
    <button type="button" aria-label={marker.label} onClick={() => onPress(marker)}>
      <MapPin marker={marker} isSelected={isSelected} />
    </button>,
    element,
  );
}

/**
 * The stand-in for Google's map inside the app.
 * @param {import('../../components/map/PlaceMap').MapSurfaceProps} props
 */
export default function LeafletSurface({ ref, frame, onFrameChange, markers, selectedKey, onMarkerPress, user }) {
  const [edge, fill] = useColors('teal', 'reach');
  const [map, attach] = useLeafletMap((created) =>
    created.on('moveend', () => onFrameChange(frameOf(created))).fitBounds(boundsOf(frame)),
  );
  useImperativeHandle(ref, () => ({ show: (next) => map.fitBounds(boundsOf(next), { animate: false }) }), [map]);

  useEffect(() => {
    if (!map || !user) return undefined;
    const reach = {
      radius: user.radiusMeters,
      color: edge,
      weight: 1,
      fillColor: fill,
      fillOpacity: 1,
      interactive: false,
    };
    const layer = L.layerGroup([L.circle(latLngOf(user), reach), L.circleMarker(latLngOf(user), USER_DOT)]).addTo(map);
    return () => layer.remove();
  }, [map, user, edge, fill]);

  return (
    <>
      <div ref={attach} role="group" aria-label="Map of your places" className="sim-map sim-app-map" />
      {map &&
        markers.map((marker) => (
          <LeafletMarker
            key={marker.key}
            map={map}
            marker={marker}
            isSelected={marker.key === selectedKey}
            onPress={onMarkerPress}
          />
        ))}
    </>
  );
}
