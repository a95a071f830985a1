// Android caps AsyncStorage at 6 MB, about half of what 30,000 places take. This is a ceiling: nothing is reserved.
const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
const SIZE_MB = 200;

module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: String(SIZE_MB) },
    ];
    return mod;
  });
};
