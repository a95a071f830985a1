// The apps that can give directions, and the links that open them.

const googleWebUrl = ({ latitude, longitude }) =>
  `https://www.google.com/maps/dir/?api=1&destination=${latitude}%2C${longitude}`;
const withDestination =
  (prefix, suffix = '') =>
  (place) =>
    `${prefix}${place.latitude},${place.longitude}${suffix}`;

/**
 * @typedef {object} Navigator
 * @property {string} name
 * @property {string} [scheme] Tells whether the app is installed.
 * @property {(place: import('./distance').Point) => string} [appUrl]
 * @property {(place: import('./distance').Point) => string} [webUrl] Used without the app. A navigator with none is
 *   offered only when it is installed.
 */

const WAZE = { name: 'Waze', scheme: 'waze://', appUrl: withDestination('waze://?ll=', '&navigate=yes') };

/** @type {Record<'ios' | 'android', Navigator[]>} */
export const NAVIGATORS = {
  ios: [
    {
      name: 'Apple Maps',
      scheme: 'maps://',
      appUrl: withDestination('maps://?daddr='),
      webUrl: withDestination('https://maps.apple.com/?daddr='),
    },
    {
      name: 'Google Maps',
      scheme: 'comgooglemaps://',
      appUrl: withDestination('comgooglemaps://?daddr='),
      webUrl: googleWebUrl,
    },
    WAZE,
  ],
  // Google Maps has no scheme of its own here: Android hands it the web link when it is installed.
  android: [{ name: 'Google Maps', webUrl: googleWebUrl }, WAZE],
};
