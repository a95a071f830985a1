import { fileWith, runScript } from '../../test/support/runScript';
import { at, PLATFORMS, spot } from '../../test/support/world';
import { runApp, runSpecRule } from '../replay/runTrip';
import { scoreRun } from '../replay/scoreRun';
import { generateTrip } from '../replay/trips';

const fixAt = (second, north) => [second, at(north).latitude, at(north).longitude];
const TRIP = {
  places: [spot('Far', 9000), spot('Start', 50), spot('On the way', 1000), spot('Just after', 1300)],
  fixes: [fixAt(0, 0), fixAt(100, 300), fixAt(200, 850), fixAt(230, 1150), fixAt(280, 1150)],
};

test('prints a line of JSON for each trip, naming each place once', () => {
  const file = fileWith('trip.json', JSON.stringify(TRIP));
  const lines = runScript('replay', file, file, '--platform', 'android', '--radius', '200', '--json')
    .stdout.trim()
    .split('\n');
  const alerts = [
    { t: 0, places: [1] },
    { t: 200, places: [2] },
    { t: 230, places: [3] },
  ];
  expect(lines.map((line) => JSON.parse(line))).toEqual(
    Array(2).fill({ alerts, wakes: 2, registrations: 2, mostRegions: 5 }),
  );
});

test.each([
  [['--radius', '75'], 'The radius is 50 to 2000'],
  [['--platform', 'web'], 'The platform is ios or android.'],
  [[fileWith('bad.json', '{}')], 'is not a trip'],
])('refuses bad arguments, case %#', (args, message) => {
  const { status, stderr } = runScript('replay', ...args);
  expect([status > 0, stderr]).toEqual([true, expect.stringContaining(message)]);
});

test('the score counts misses, repeats and alerts out of range', () => {
  const alerts = [
    { t: 0, places: [1, 0] },
    { t: 200, places: [2] },
    { t: 230, places: [2] },
  ];
  expect(scoreRun(TRIP, { alerts, wakes: 2 }, 200)).toMatchObject({ passed: 3, missed: 1, wrong: 2 });
});

describe.each(PLATFORMS)('generated trips on %s', (platform) => {
  test.each([50, 200, 2000])('at %i m miss nothing that the plain rule does', async (radiusMeters) => {
    let plainMissed = 0;
    for (const trip of [0, 1, 2, 4, 8, 10].map(generateTrip)) {
      const score = async (run) => scoreRun(trip, await run(trip, { platform, radiusMeters }), radiusMeters);
      expect(await score(runApp)).toMatchObject({ missed: 0, wrong: 0 });
      plainMissed += (await score(runSpecRule)).missed;
    }
    expect(plainMissed).toBeGreaterThan(0);
  });
});
