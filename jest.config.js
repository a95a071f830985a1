// Tests that need React Native or an Expo module. The rest run in plain Node, which is faster and where axios works.
const PHONE_TESTS = ['<rootDir>/test/(app|entry)/', '<rootDir>/services/device/', '<rootDir>/components/'];
const IGNORED = ['/node_modules/', '<rootDir>/test/browser/'];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: [...IGNORED, ...PHONE_TESTS],
      transformIgnorePatterns: ['/node_modules/(?!supercluster|kdbush|expo/virtual)'],
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: PHONE_TESTS.map((folder) => `${folder}**/*.test.js`),
      resolver: 'react-native-worklets/jest/resolver',
      // Its compiled build has lost the marks by which Babel finds its worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      },
      setupFiles: ['<rootDir>/test/support/setUpNativeUi.js'],
      transformIgnorePatterns: [
        '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|uniwind/src|supercluster|kdbush)',
      ],
    },
  ],
};
