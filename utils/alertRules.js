// Decides what one wake means: which places were left, which were entered, and which of those alert.
import {
  COOLDOWN_MAX_H,
  DEFAULT_SETTINGS,
  DEPARTURE_M,
  GROUP_WINDOW_MS,
  HOUR_MS,
  WIDENING_MS,
} from '../constants/monitoring';
import { isFreshFix, isGoodFix, reachOf } from './fixes';

/**
 * @typedef {object} Mark What is remembered about one place.
 * @property {number | null} alertedAt
 * @property {boolean} isEntered The user came into its circle and has not been seen to leave.
 * @property {boolean} isByWidening It alerted only because the radius grew.
 *
 * @typedef {object} AlertState
 * @property {Map<number, Mark>} marks
 * @property {number} radiusMeters The radius of the last decision.
 * @property {{fromMeters: number, at: number} | null} widening
 * @property {number | null} groupAt When the last alert that made a sound was sent.
 * @property {number | null} enteredAt When a place was last entered.
 *
 * @typedef {object} Wake
 * @property {import('./pins').Pin[]} pins The eligible places that are near, marked or named by an Enter.
 * @property {Set<number>} enterIds The places for which the phone reported an Enter.
 * @property {import('./fixes').Fix | null} fix
 * @property {import('./records').Settings} settings
 * @property {number} now
 */

/** @type {AlertState} */
export const NO_ALERTS = {
  marks: new Map(),
  radiusMeters: DEFAULT_SETTINGS.radiusMeters,
  widening: null,
  groupAt: null,
  enteredAt: null,
};
const NO_MARK = { alertedAt: null, isEntered: false, isByWidening: false };

export const isEnteredIn = (marks, id) => Boolean(marks.get(id)?.isEntered);

// A time in the future means that the clock was set back. How long ago it really was is unknown, so it holds nothing.
const isWithin = (ms, since, now) => since !== null && since <= now && now - since < ms;
const notAfter = (now, time) => (time === null ? null : Math.min(time, now));

function wideningAt({ radiusMeters: before, widening }, radiusMeters, now) {
  const running = widening && isWithin(WIDENING_MS, widening.at, now) ? widening : null;
  if (radiusMeters > before) return { fromMeters: running?.fromMeters ?? before, at: now };
  return running && radiusMeters > running.fromMeters ? running : null;
}

/** A place that a smaller circle no longer covers can be entered again. */
function narrowOut(mark, pin, { fix, settings }) {
  const outsideBy = pin.distance - reachOf(settings.radiusMeters);
  if (mark.isByWidening && outsideBy > 0) return NO_MARK;
  return outsideBy > (fix?.accuracy ?? 0) ? { ...mark, isEntered: false } : mark;
}

/** Carries the marks into a new wake. A place that is not watched keeps only a cooldown that could still matter. */
function carryOver(marks, pins, now) {
  const watchedIds = new Set(pins.map((pin) => pin.id));
  const carried = new Map();
  for (const [id, mark] of marks) {
    const alertedAt = notAfter(now, mark.alertedAt);
    if (isWithin(COOLDOWN_MAX_H * HOUR_MS, alertedAt, now)) {
      carried.set(id, alertedAt === mark.alertedAt ? mark : { ...mark, alertedAt });
    } else if (mark.isEntered && watchedIds.has(id)) {
      carried.set(id, { ...NO_MARK, isEntered: true });
    }
  }
  return carried;
}

/**
 * Applies departures and entries. Places in `due` are left unmarked until `recordAlert`, so that an alert that could
 * not be delivered starts no cooldown and is tried again.
 * @param {AlertState} state
 * @param {Wake} wake
 * @returns {{state: AlertState, due: import('./pins').Pin[]}}
 */
export function decideAlerts(state, wake) {
  const { pins, enterIds, fix, settings, now } = wake;
  const { radiusMeters } = settings;
  const isGood = isGoodFix(fix, radiusMeters, now);
  // A late fix from before the last entry shows the way there, not a departure.
  const canShowDeparture = isFreshFix(fix, now) || (fix !== null && fix.timestamp > (state.enteredAt ?? 0));
  const awayMeters = radiusMeters + DEPARTURE_M;

  const marks = carryOver(state.marks, pins, now);
  const due = [];
  let enteredAt = notAfter(now, state.enteredAt);

  for (const pin of pins) {
    let mark = marks.get(pin.id) ?? NO_MARK;
    if (radiusMeters < state.radiusMeters) mark = narrowOut(mark, pin, wake);

    const isReported = enterIds.has(pin.id) && !(isGood && pin.distance > awayMeters);
    if (isReported || (isGood && pin.distance <= radiusMeters)) {
      const isCooling =
        mark.alertedAt !== null && isWithin(settings.cooldownHours * HOUR_MS, state.marks.get(pin.id).alertedAt, now);
      if (!mark.isEntered && !isCooling) due.push(pin);
      if (!mark.isEntered && isCooling) {
        // The entry is spent: otherwise the end of the cooldown would alert someone who has not moved.
        mark = { ...mark, isEntered: true };
        enteredAt = now;
      }
    } else if (mark.isEntered && canShowDeparture && pin.distance - fix.accuracy > awayMeters) {
      mark = { ...mark, isEntered: false };
    }

    if (mark.isEntered || mark.alertedAt !== null) marks.set(pin.id, mark);
    else marks.delete(pin.id);
  }

  const widening = wideningAt(state, radiusMeters, now);
  return { state: { ...state, marks, radiusMeters, widening, enteredAt }, due };
}

/**
 * The state once the alert for `due` is delivered, and the places that its notification speaks for.
 * @param {AlertState} state
 * @param {Wake} wake
 * @returns {{state: AlertState, group: import('./pins').Pin[], isQuiet: boolean}} `group` is nearest first
 */
export function recordAlert(state, due, { pins, now }) {
  const isQuiet = isWithin(GROUP_WINDOW_MS + 1, state.groupAt, now);
  const groupAt = isQuiet ? state.groupAt : now;
  const marks = new Map(state.marks);
  for (const pin of due) {
    const isByWidening = state.widening !== null && pin.distance > state.widening.fromMeters;
    marks.set(pin.id, { alertedAt: now, isEntered: true, isByWidening });
  }
  const group = isQuiet ? pins.filter((pin) => (marks.get(pin.id)?.alertedAt ?? -1) >= groupAt) : due;
  return { state: { ...state, marks, groupAt, enteredAt: now }, group, isQuiet };
}
