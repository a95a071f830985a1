// From Android 11 on, an app can see whether another handles a link only if it declares the scheme.
// Expo's template already declares https, which is how Google Maps is reached.
const { withAndroidManifest } = require('expo/config-plugins');

const SCHEME = 'waze';

module.exports = function withNavigatorQueries(config) {
  return withAndroidManifest(config, (mod) => {
    const [queries] = (mod.modResults.manifest.queries ??= [{}]);
    queries.intent = [
      ...(queries.intent ?? []).filter(({ data }) => data?.[0].$['android:scheme'] !== SCHEME),
      {
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': SCHEME } }],
      },
    ];
    return mod;
  });
};
