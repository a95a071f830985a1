import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import MapPin from '../../components/map/MapPin';

/** The map of the tests: a list of pins, with the frame and the user's dot as props to look at. */
export default function PinListMap({ ref, frame, onFrameChange, markers, onMarkerPress, user }) {
  useImperativeHandle(ref, () => ({ show: onFrameChange }));
  return (
    <View testID="map" frame={frame} user={user}>
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          testID="pin"
          role="button"
          aria-label={marker.label}
          onPress={() => onMarkerPress(marker)}
        >
          <MapPin marker={marker} />
        </Pressable>
      ))}
    </View>
  );
}
