import { mockNativeModules, REFUSED } from '../../../test/support/mockNativeModules';

const ALERT = { id: 'alert-1', placeIds: ['7'], title: 'Café', body: 'Nearby', isQuiet: false };

let Notifications, notifier;
beforeEach(() => {
  ({ Notifications } = mockNativeModules({ platform: 'android' }));
  notifier = require('../createNotifier').createNotifier();
});

test('a quiet update keeps its identifier and has no sound, banner or vibration', async () => {
  expect([await notifier.notify(ALERT), await notifier.notify({ ...ALERT, isQuiet: true })]).toEqual(['sent', 'sent']);
  const [[loud], [quiet]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(quiet).toStrictEqual({
    identifier: loud.identifier,
    content: { title: 'Café', body: 'Nearby', data: { placeIds: ['7'] }, sound: false, interruptionLevel: 'passive' },
    trigger: { channelId: Notifications.setNotificationChannelAsync.mock.calls[0][0] },
  });

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification({ request: loud })).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
  expect(await handleNotification({ request: quiet })).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
  });
});

test.each([
  ['never asked', 'getPermissionsAsync', { ...REFUSED, canAskAgain: true }, true],
  ['refused', 'getPermissionsAsync', REFUSED, false],
  ['its channel blocked', 'setNotificationChannelAsync', { importance: 2 }, false],
])('with %s it sends nothing and says so', async (_, call, answer, canAsk) => {
  Notifications[call].mockResolvedValue(answer);
  expect([await notifier.notify(ALERT), await notifier.readAccess()]).toEqual(['denied', { isGranted: false, canAsk }]);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the tap that launched the app is handed on once, and cleared', () => {
  const tapOn = (identifier, data) => ({ notification: { date: 1, request: { identifier, content: { data } } } });
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn('a', { placeIds: ['7'] }));
  const handler = jest.fn();
  notifier.onTap(handler);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
  [tapOn('a', { placeIds: ['7'] }), tapOn('foreign', null), tapOn('b', { placeIds: ['8'] })].forEach(listener);
  expect(handler.mock.calls).toEqual([[{ placeIds: ['7'] }], [{ placeIds: ['8'] }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
