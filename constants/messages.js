// What the user reads when something fails, by the error's `code`.
export const ERROR_MESSAGES = {
  invalid: "That isn't a Google Maps link. Paste the share link of a list.",
  offline: 'No connection — import needs internet.',
  'refresh-offline': 'No connection — refresh needs internet.',
  'not-a-list': "This link isn't a shared list.",
  unreadable: "Couldn't read this list. Make sure it's shared publicly.",
  empty: 'This list is empty',
  'list-too-long': 'This list has more than 10,000 places. Split it in Google Maps, then import the parts.',
  'too-many-places': 'Pinnear holds up to 30,000 places. Delete a list to make room.',
  'endless-pages': "Couldn't read this list. Google's pages never came to an end. Try again later.",
  'already-imported': 'You already have this list.',
  cancelled: 'Cancelled.',
  'nothing-copied': 'There is nothing to paste. Copy the link in Google Maps first.',
  'name-missing': 'Give the list a name.',
  gone: "That's no longer in your lists.",
  'save-failed': "Couldn't save, so nothing was changed. Check your phone's free space and try again.",
  'read-failed': "Couldn't read your saved places. Nothing was deleted.",
  'newer-format': 'Your places were saved by a newer Pinnear. Update the app to open them.',
  'erase-unfinished': "Couldn't finish deleting. Pinnear will try again when you next open it.",
  'open-failed': "Couldn't open directions. Try another app.",
  'share-failed': "Couldn't share this place. Try again.",
  unexpected: 'Something went wrong. Try again.',
};

/** Why alerts may not arrive, gravest first, each with the label of its way out. */
export const PROBLEM_MESSAGES = {
  'location-off': {
    title: 'Location is switched off',
    detail: "Pinnear can't tell what's near until you switch it on for your phone.",
    action: 'Open settings',
  },
  'location-denied': {
    title: 'Monitoring needs your location',
    detail: 'Allow location to get alerts. It never leaves your phone.',
    action: 'Allow location',
  },
  'location-approximate': {
    title: 'Location is only approximate',
    detail: 'Your phone watches no place until you turn on Precise Location for Pinnear.',
    action: 'Open settings',
  },
  'notifications-denied': {
    title: 'Notifications are off',
    detail: "Pinnear can't alert you until you allow them.",
    action: 'Turn on notifications',
  },
  'registration-failed': {
    title: "Couldn't start watching",
    detail: 'Your phone refused to watch your places.',
    action: 'Try again',
  },
  'check-failed': {
    title: "Couldn't check your places",
    detail: "If this keeps happening, check your phone's free space.",
    action: 'Try again',
  },
  'no-position': {
    title: 'Waiting for your position',
    detail: 'Pinnear needs it once, to pick the places nearest you.',
    action: 'Try again',
  },
  'background-denied': {
    title: 'Alerts only while the app is open.',
    detail: 'Allow location all the time to get them on a locked phone.',
    action: 'Allow all the time',
  },
};
