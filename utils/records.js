// The data model, as the schemas that check it.
import { z } from 'zod';

import { CATEGORIES } from '../constants/categories';
import { COOLDOWN_MAX_H, RADIUS_MAX_M, RADIUS_MIN_M, RADIUS_STEP_M } from '../constants/monitoring';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
// One check for the whole array: a schema for each element would be most of a wake's work.
export const integersSchema = z.custom((value) => Array.isArray(value) && value.every(Number.isInteger));

const id = z.string().regex(/^\d+$/);
const time = z.iso.datetime();
const category = z.enum(Object.keys(CATEGORIES));

export const placeSchema = z.object({
  id,
  listId: id,
  externalId: z.string().nullable(),
  name: z.string(),
  address: z.string().nullable(),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  mapsUrl: z.string(),
  rawType: z.string().nullable(),
  category,
  countryCode: z.string().nullable(),
  visited: z.boolean(),
  visitedAt: time.nullable(),
  /** Stored apart from the place, so that an alert rewrites no places. */
  lastAlertAt: time.nullable().default(null),
  inSource: z.boolean(),
  createdAt: time,
});
/** @typedef {z.infer<typeof placeSchema>} Place */

export const listSchema = z.object({
  id,
  name: z.string(),
  sourceUrl: z.string(),
  themeColor: z.string().regex(/^#[0-9A-F]{6}$/),
  dominantCategory: category,
  alertsEnabled: z.boolean(),
  placeCount: z.int(),
  lastRefreshedAt: time,
  createdAt: time,
});
/** @typedef {z.infer<typeof listSchema>} PlaceList */

export const toAllowedRadius = (meters) =>
  Math.min(RADIUS_MAX_M, Math.max(RADIUS_MIN_M, Math.round(meters / RADIUS_STEP_M) * RADIUS_STEP_M));

export const settingsSchema = z.object({
  radiusMeters: z.number().transform(toAllowedRadius),
  monitoringEnabled: z.boolean(),
  cooldownHours: z.int().min(1).max(COOLDOWN_MAX_H),
  theme: z.enum(['system', 'light', 'dark']),
  onboardingDone: z.boolean(),
});
/** @typedef {z.infer<typeof settingsSchema>} Settings */

/** What is kept of a deleted place: enough for a refresh to recognise it and leave it out. */
export const tombstoneSchema = placeSchema.pick({
  id: true,
  externalId: true,
  name: true,
  latitude: true,
  longitude: true,
});
/** @typedef {z.infer<typeof tombstoneSchema>} Tombstone */

/** What `fetchList` returns. Only `name` and `places` are required. */
export const fetchedListSchema = z.object({
  name: z.string().min(1),
  places: z.array(
    z.object({
      externalId: z.string().nullable(),
      name: z.string().min(1),
      address: z.string().nullable(),
      lat: latitudeSchema,
      lng: longitudeSchema,
      rawType: z.string().nullable(),
      mapsUrl: z.string().startsWith('https://'),
    }),
  ),
  /** The list's own address, whichever link led to it. */
  sourceUrl: z.url().optional(),
  emoji: z.string().nullable().default(null),
  /** Rows that Google declared and did not send. Null if it declared no count. */
  missingCount: z.int().nullable().default(0),
  /** Rows that came without a usable position. */
  unusableCount: z.int().default(0),
});
/** @typedef {z.infer<typeof fetchedListSchema>} FetchedList */
