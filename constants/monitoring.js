// The numbers behind the alert rules. docs/alerts.md says why each is what it is.

export const HOUR_MS = 3_600_000;

export const RADIUS_MIN_M = 50;
export const RADIUS_MAX_M = 2000;
export const RADIUS_STEP_M = 50;
/** Below this radius, Settings says how well phones locate in the background. */
export const RADIUS_DEPENDABLE_M = 150;

export const COOLDOWN_CHOICES_H = [1, 6, 12, 24, 72];
export const COOLDOWN_MAX_H = Math.max(...COOLDOWN_CHOICES_H);

export const DEFAULT_SETTINGS = {
  radiusMeters: 200,
  monitoringEnabled: false,
  cooldownHours: 12,
  theme: 'system',
  onboardingDone: false,
};

/** How many regions each system watches, and how far past a region's edge it reports the Exit. */
export const REGION_LIMITS = {
  ios: { cap: 20, lateExitMeters: 200 },
  android: { cap: 100, lateExitMeters: 75 },
};

export const ZONE_ID = 'zone';
export const ZONE_MAX_M = 5000;
export const ZONE_MIN_M = 100;

/** Phones locate to about this in the background, so a smaller region fires from here too. */
export const PHONE_RESOLUTION_M = 100;
/** The movement that makes a location update, and after which the zone re-centres. */
export const LOCATION_CHANGE_M = 500;
/** How far outside a circle the user must be to have left it. */
export const DEPARTURE_M = 300;

export const FIX_FRESH_MS = 60_000;
export const GROUP_WINDOW_MS = 60_000;
export const FOREGROUND_CHECK_MS = 60_000;
/** Events that carry no news and come this soon after a wake are the tail of its burst. */
export const BURST_MS = 5000;
/** For this long a wider radius counts as being tried out. It covers the slowest replayed Enter. */
export const WIDENING_MS = 600_000;
