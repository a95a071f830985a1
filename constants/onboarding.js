/** Three cards, then one step for each permission, which says why before the phone asks. */
export const ONBOARDING_STEPS = [
  {
    tone: 'teal',
    icon: 'link',
    title: 'Bring your saved places',
    text: 'Pinnear reads a Google Maps list from its share link.',
    instructions: [
      { icon: 'bookmark', text: 'In Google Maps, tap You (or Saved) and open a list.' },
      { icon: 'share-social', text: 'Tap Share, allow link sharing, and copy the link.' },
      { icon: 'add-circle', text: 'Back in Pinnear, tap the + button and paste the link.' },
    ],
  },
  {
    tone: 'violet',
    icon: 'walk',
    title: 'Get a nudge nearby',
    text: "Keep your phone in your pocket. Pinnear tells you once when you come close to a place that you haven't visited, then stays quiet.",
  },
  {
    tone: 'green',
    icon: 'lock-closed',
    title: 'It all stays on your phone',
    text: 'No account, no server, no tracking. Pinnear goes online only to fetch your lists and to draw the map.',
  },
  {
    tone: 'teal',
    icon: 'notifications',
    title: 'Alerts are notifications',
    text: 'Pinnear sends one when a saved place is near, and for no other reason.',
    permission: 'notifications',
    action: 'Allow notifications',
  },
  {
    tone: 'violet',
    icon: 'navigate',
    title: "See what's around you",
    text: "Your location tells Pinnear how far each place is. Keep it precise: an approximate one can't tell one street from the next.",
    permission: 'foreground',
    action: 'Allow location',
  },
  {
    tone: 'green',
    icon: 'phone-portrait',
    title: "Even when it's locked",
    text: 'Choose "Always" or "Allow all the time" next. Without it, you get alerts only while Pinnear is open.',
    permission: 'background',
    action: 'Allow all the time',
  },
];
