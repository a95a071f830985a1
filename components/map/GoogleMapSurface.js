import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';

import { useColors } from '../../hooks/useColors';
import { useIsDark } from '../../hooks/useIsDark';
import GoogleMarker from './GoogleMarker';

const GLIDE_MS = 350;

/** @param {import('./PlaceMap').MapSurfaceProps} props */
export default function GoogleMapSurface({ ref, frame, onFrameChange, markers, selectedKey, onMarkerPress, user }) {
  const map = useRef(null);
  const scheme = useIsDark() ? 'dark' : 'light';
  const [edge, fill] = useColors('teal', 'reach');
  useImperativeHandle(ref, () => ({ show: (next) => map.current.animateToRegion(next, GLIDE_MS) }), []);

  return (
    <MapView
      // Android takes the colour scheme only when the map is created.
      key={scheme}
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialRegion={frame}
      onRegionChangeComplete={(next) => onFrameChange(next)}
      showsUserLocation={Boolean(user)}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {user && (
        <Circle
          center={{ latitude: user.latitude, longitude: user.longitude }}
          radius={user.radiusMeters}
          strokeColor={edge}
          fillColor={fill}
        />
      )}
      {markers.map((marker) => {
        const isSelected = marker.key === selectedKey;
        // The map keeps a picture of each marker, so whatever changes its face must make it a new one.
        const face = [marker.key, marker.color, marker.count, marker.place?.visited, isSelected].join();
        return (
          <GoogleMarker key={face} marker={marker} isSelected={isSelected} onPress={() => onMarkerPress(marker)} />
        );
      })}
    </MapView>
  );
}
