import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import MapPin from './MapPin';

const CENTRE = { x: 0.5, y: 0.5 };
// Tracking redraws the marker on every frame, but without any at first it can be pictured blank.
const TRACKING_MS = 500;

export default function GoogleMarker({ marker, isSelected, onPress }) {
  const [isTracking, setTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracking(false), TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.latitude, longitude: marker.longitude }}
      anchor={CENTRE}
      zIndex={isSelected ? 1 : 0}
      tracksViewChanges={isTracking}
      accessibilityRole="button"
      accessibilityLabel={marker.label}
      onPress={onPress}
    >
      <MapPin marker={marker} isSelected={isSelected} />
    </Marker>
  );
}
