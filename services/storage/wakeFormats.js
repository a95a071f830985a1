// The stored forms of the monitor's two records.
import { z } from 'zod';

import { NO_ALERTS } from '../../utils/alertRules';
import { integersSchema, latitudeSchema, longitudeSchema } from '../../utils/records';
import { alertsKey, planKey } from './keys';

const time = z.number().nullable();

// Places that alerted together share a row, which keeps thousands of marks to a few bytes each.
function packMarks(marks) {
  const rows = new Map();
  for (const [id, { alertedAt, isEntered, isByWidening }] of marks) {
    const key = (alertedAt ?? -1) * 4 + isEntered * 2 + isByWidening;
    if (!rows.has(key)) rows.set(key, [alertedAt, isEntered, isByWidening, []]);
    rows.get(key)[3].push(id);
  }
  return [...rows.values()];
}

function unpackMarks(rows) {
  const marks = new Map();
  for (const [alertedAt, isEntered, isByWidening, ids] of rows) {
    const mark = { alertedAt, isEntered, isByWidening };
    for (const id of ids) marks.set(id, mark);
  }
  return marks;
}

export const ALERTS_FORMAT = {
  keyOf: alertsKey,
  empty: NO_ALERTS,
  encode: (state) => ({ ...state, marks: packMarks(state.marks) }),
  schema: z.object({
    marks: z.array(z.tuple([time, z.boolean(), z.boolean(), integersSchema])).transform(unpackMarks),
    radiusMeters: z.int(),
    widening: z.object({ fromMeters: z.int(), at: z.number() }).nullable(),
    groupAt: time,
    enteredAt: time,
  }),
};

/** `basis` names what the registered regions were made from, and is null when they cannot be relied on. */
export const NO_PLAN = { basis: null, origin: null, zoneMeters: 0, placeIds: [] };

export const PLAN_FORMAT = {
  keyOf: planKey,
  empty: NO_PLAN,
  schema: z.object({
    basis: z.string().nullable(),
    origin: z
      .object({
        latitude: latitudeSchema,
        longitude: longitudeSchema,
        accuracy: z.number(),
        timestamp: z.number(),
        isGood: z.boolean(),
      })
      .nullable(),
    zoneMeters: z.int(),
    placeIds: integersSchema,
  }),
};
