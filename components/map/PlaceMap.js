import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppParts } from '../../hooks/useAppParts';
import { useClusters } from '../../hooks/useClusters';
import { useFix } from '../../hooks/useFix';
import { useLibrary } from '../../hooks/useLibrary';
import { mapPointOf } from '../../utils/datum';
import { frameAround, frameAboveSheet, usefulFrame } from '../../utils/mapFrames';
import { countryAround } from '../../utils/placeQueries';
import DiscButton from '../DiscButton';

/**
 * What a map component must accept. The entry point hands one in.
 * @typedef {object} MapSurfaceProps
 * @property {React.Ref<{show: (frame: Frame) => void}>} ref
 * @property {Frame} frame The last that the map reported, or where to open. It is read only when a map is created.
 * @property {(frame: Frame) => void} onFrameChange
 * @property {import('../../utils/mapMarkers').MapMarker[]} markers Each is drawn with MapPin.
 * @property {string | null} selectedKey
 * @property {(marker: import('../../utils/mapMarkers').MapMarker) => void} onMarkerPress
 * @property {{latitude: number, longitude: number, radiusMeters: number} | null} user The dot and the radius circle.
 *
 * @typedef {import('../../utils/mapFrames').Frame} Frame
 */

const placesOf = (lists) => lists.flatMap((list) => list.places);

/** Opens on `focus` if there is one, and frames the places afresh whenever `listId` changes. */
export default function PlaceMap({ lists, listId, focus, selectedId, onOpenPlace, onOpenStack }) {
  const { MapSurface } = useAppParts();
  const insets = useSafeAreaInsets();
  const fix = useFix();
  const radiusMeters = useLibrary((state) => state.settings.radiusMeters);
  const surface = useRef(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [frame, setFrame] = useState(() => (focus ? frameAboveSheet(focus) : usefulFrame(placesOf(lists), fix)));

  const framedId = useRef(listId);
  useEffect(() => {
    if (framedId.current === listId) return;
    framedId.current = listId;
    surface.current.show(usefulFrame(placesOf(lists), fix));
  }, [listId, lists, fix]);

  const clusters = useClusters(lists);
  const markers = useMemo(() => clusters.markersIn(lists, frame, width), [clusters, lists, frame, width]);
  const user = useMemo(
    () => fix && { ...mapPointOf(fix, countryAround(lists, fix)), radiusMeters },
    [fix, lists, radiusMeters],
  );

  function handleMarkerPress(marker) {
    if (marker.place) return onOpenPlace(marker.place.id);
    const closer = clusters.frameToSplit(marker, width);
    return closer ? surface.current.show(closer) : onOpenStack(clusters.placesIn(lists, marker));
  }

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <MapSurface
        ref={surface}
        frame={frame}
        onFrameChange={setFrame}
        markers={markers}
        selectedKey={selectedId}
        onMarkerPress={handleMarkerPress}
        user={user}
      />
      {user && (
        <View className="absolute right-5" style={{ bottom: insets.bottom + 20 }}>
          <DiscButton
            icon="locate"
            label="Centre on me"
            isFloating
            onPress={() => surface.current.show(frameAround(user, radiusMeters * 3))}
          />
        </View>
      )}
    </View>
  );
}
