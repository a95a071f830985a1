import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { countryNameOf, flagOf } from '../../utils/countryLabel';
import AppText from '../AppText';

/** Distance and country. This line is all of a row that a new position redraws. */
export default function PlaceWhereabouts({ place }) {
  const code = place.countryCode;
  const country = [code && flagOf(code), countryNameOf(code)].filter(Boolean).join(' ');
  return <AppText variant="meta">{[useDistanceLabel(place), country].filter(Boolean).join(' · ')}</AppText>;
}
