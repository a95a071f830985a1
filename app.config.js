// Adds to app.json what comes from elsewhere: the version, and the map keys from .env.
const { version } = require('./package.json');

module.exports = ({ config }) => {
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
  return {
    ...config,
    version,
    plugins: [...config.plugins, ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }]],
    extra: { hasMapKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) } },
  };
};
