// Replays trips through the app's real services, beside the plain rule. docs/alerts.md has the method and the figures.
import { DEFAULT_SETTINGS, REGION_LIMITS } from '../constants/monitoring';
import { settingsSchema } from '../utils/records';
import { runCommand, UsageError } from './lib/command';
import { printTable } from './lib/printTable';
import { runApp, runSpecRule } from './replay/runTrip';
import { scoreRun } from './replay/scoreRun';
import { generateTrip, readTrip } from './replay/trips';

const sum = (scores) =>
  Object.fromEntries(
    Object.keys(scores[0]).map((key) => [key, scores.reduce((total, score) => total + score[key], 0)]),
  );

const cellsOf = ({ passed, missed, wrong, wakes, hours }) => [
  `${missed} (${(passed && (100 * missed) / passed).toFixed(1)}%)`,
  wrong,
  (hours && wakes / hours).toFixed(1),
];

async function printComparison(trips, setup) {
  const score = async (run) =>
    Promise.all(trips.map(async (trip) => scoreRun(trip, await run(trip, setup), setup.radiusMeters)));
  const ours = await score(runApp);
  const plain = await score(runSpecRule);
  const rowOf = (name, a, b) => [name, a.passed, ...cellsOf(a), ...cellsOf(b)];

  console.log(`Simulated ${setup.platform} phone, locked, radius ${setup.radiusMeters} m\n`);
  printTable(
    ['Trip', 'Passed', 'Pinnear: missed', 'wrong', 'wakes/h', 'Spec rule alone: missed', 'wrong', 'wakes/h'],
    [...trips.map((trip, at) => rowOf(trip.name, ours[at], plain[at])), rowOf('All', sum(ours), sum(plain))],
  );
}

const usage = 'npm run replay -- [<trip file>… | --generate N] [--platform ios|android] [--radius M] [--json]';
const options = {
  platform: { type: 'string', default: 'ios' },
  radius: { type: 'string', default: String(DEFAULT_SETTINGS.radiusMeters) },
  generate: { type: 'string', default: '1' },
  json: { type: 'boolean' },
};

runCommand({ usage, options }, async (files, { platform, radius, generate, json }) => {
  const radiusMeters = Number(radius);
  if (!Object.hasOwn(REGION_LIMITS, platform)) throw new UsageError('The platform is ios or android.');
  if (settingsSchema.shape.radiusMeters.safeParse(radiusMeters).data !== radiusMeters) {
    throw new UsageError('The radius is 50 to 2000, in steps of 50.');
  }
  if (!/^[1-9]\d*$/.test(generate)) throw new UsageError('--generate takes a number of trips.');

  const trips =
    files.length > 0 ? files.map(readTrip) : Array.from({ length: generate }, (_, seed) => generateTrip(seed));
  const setup = { platform, radiusMeters };
  if (!json) return printComparison(trips, setup);
  for (const trip of trips) console.log(JSON.stringify(await runApp(trip, setup)));
});
