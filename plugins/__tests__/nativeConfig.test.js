import { json } from 'node:stream/consumers';

import { spawnExpo } from '../../scripts/lib/expoCli';
import { NAVIGATORS } from '../../utils/navigators';

function introspect(ios, android) {
  const env = { GOOGLE_MAPS_IOS_KEY: ios, GOOGLE_MAPS_ANDROID_KEY: android, EXPO_NO_DOTENV: '1' };
  return json(
    spawnExpo(['config', '--type', 'introspect', '--json'], { env, stdio: ['ignore', 'pipe', 'inherit'] }).stdout,
  );
}

const schemesOn = (platform) => NAVIGATORS[platform].flatMap(({ scheme }) => scheme?.replace('://', '') ?? []);

let config;
beforeAll(async () => {
  config = await introspect('ios-key', 'android-key');
});

test('iOS gets background location and the navigators, and no push, backup, motion or plain HTTP', () => {
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  expect(infoPlist).toMatchObject({
    CFBundleDisplayName: 'Pinnear',
    UIBackgroundModes: ['location'],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    RCTAsyncStorageExcludeFromBackup: true,
    GMSApiKey: 'ios-key',
  });
  expect(infoPlist.LSApplicationQueriesSchemes.sort()).toEqual(schemesOn('ios').sort());
  const reasons = Object.keys(infoPlist).filter((key) => /^NS(Location|Motion)/.test(key));
  expect(reasons.map((key) => infoPlist[key])).toEqual(
    Array(3).fill(expect.stringContaining('never leaves your phone')),
  );
  expect(entitlements).toEqual({});
});

test('Android gets only the permissions in use, the navigators and room for the places, and no backup', () => {
  const { manifest, gradleProperties } = config._internal.modResults.android;
  const { 'uses-permission': permissions, queries, application } = manifest.manifest;
  const granted = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(granted.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(queries[0].intent.map(({ data }) => data[0].$['android:scheme'])).toEqual(['https', ...schemesOn('android')]);
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  expect(application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
  expect(gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' });
});

test('the app is told which platforms have a map key', async () => {
  expect(config.extra.hasMapKey).toEqual({ ios: true, android: true });
  expect((await introspect('', 'android-key')).extra.hasMapKey).toEqual({ ios: false, android: true });
});
