import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'nearby-places';
// Android passes a notification between processes in a parcel of limited size.
const PLACE_IDS_MAX = 100;

/** Android shows no prompt and no alert until the channel exists. Resolves to whether the user has blocked it. */
async function prepareChannel() {
  if (Platform.OS !== 'android') return false;
  const { HIGH, NONE } = Notifications.AndroidImportance;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Nearby places',
    importance: HIGH,
  });
  return Boolean(channel) && channel.importance === NONE;
}

async function readAccess() {
  const isBlocked = await prepareChannel();
  // Not `status`: Android reports "never asked" as denied.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return { isGranted: granted && !isBlocked, canAsk: canAskAgain && !granted };
}

async function notify({ id, placeIds, title, body, isQuiet }) {
  // Scheduling resolves without permission too.
  if (!(await readAccess()).isGranted) return 'denied';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // No `vibrate` key: Android reads `vibrate: false` as "use the default pattern".
    content: {
      title,
      body,
      data: { placeIds: placeIds.slice(0, PLACE_IDS_MAX) },
      sound: !isQuiet,
      interruptionLevel: isQuiet ? 'passive' : 'active',
    },
    trigger: { channelId: CHANNEL_ID },
  });
  return 'sent';
}

function onTap(handler) {
  // The tap that launches the app can come by both routes, and again later.
  const seen = new Set();
  function handleResponse(response) {
    if (!response) return;
    const { date, request } = response.notification;
    const key = `${request.identifier}/${date}`;
    const placeIds = request.content.data?.placeIds;
    if (!seen.has(key) && Array.isArray(placeIds)) handler({ placeIds });
    seen.add(key);
    Notifications.clearLastNotificationResponse();
  }
  Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
}

/** @returns {import('../adapters').Notifier} */
export function createNotifier() {
  // Without a handler nothing shows while the app is open. A quiet update has no sound of its own to play.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: request.content.interruptionLevel !== 'passive',
      shouldShowList: true,
      shouldPlaySound: Boolean(request.content.sound),
      shouldSetBadge: false,
    }),
  });

  return {
    readAccess,
    notify,
    onTap,
    ask: () => Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
