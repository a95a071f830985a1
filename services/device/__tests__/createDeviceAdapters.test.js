import { mockNativeModules } from '../../../test/support/mockNativeModules';

const setUp = (options) => ({
  ...mockNativeModules(options),
  ...require('../createDeviceAdapters').createDeviceAdapters(),
});

test('only a definite "not connected" is offline', () => {
  const { connectivity, NetInfo } = setUp();
  const heard = [];
  connectivity.onChange((isOnline) => heard.push(isOnline));
  [null, true, false].forEach((isConnected) =>
    NetInfo.addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable: false }),
  );
  expect(heard).toEqual([true, true, false]);
});

test('a prompt over the app is not the background, and its end counts as a return', () => {
  const { presence, setAppState } = setUp();
  const heard = [presence.isForeground()];
  presence.onChange((isForeground) => heard.push(isForeground));
  ['active', 'inactive', 'active', 'background'].forEach(setAppState);
  expect(heard).toEqual([false, true, true, false]);
});

test('a scheme that iOS will not answer for is not installed', async () => {
  const { linker, Linking } = setUp();
  Linking.canOpenURL.mockRejectedValue(new Error('Add waze to LSApplicationQueriesSchemes'));
  expect(await linker.canOpen('waze://')).toBe(false);
});

test('Android opens the phone-wide location switch', async () => {
  const { linker, Linking } = setUp({ platform: 'android' });
  await linker.openLocationSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
