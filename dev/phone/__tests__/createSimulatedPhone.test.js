// The figures in docs/alerts.md are only as good as this model, so it is held to docs/simulator.md.
import { at, HOME, SECOND } from '../../../test/support/world';
import { createSimulatedPhone } from '../createSimulatedPhone';

async function setUp(platform) {
  const heard = [];
  let locator;
  const assemble = (adapters) => {
    locator = adapters.locator;
    return { monitor: { wake: ({ type, placeId = '' }) => heard.push(`${type} ${placeId}`.trim()) } };
  };
  const phone = createSimulatedPhone({ platform, assemble, position: HOME });
  await phone.open();
  await locator.watch([
    { placeId: 'a', ...at(300), radiusMeters: 50 },
    { placeId: 'zone', ...HOME, radiusMeters: 1000 },
  ]);
  await phone.lock();
  const hearAt = (north, seconds = 0) => phone.moveTo(at(north), seconds * SECOND).then(() => heard.splice(0));
  return { phone, replay: heard.splice(0), hearAt };
}

test.each([
  ['ios', ['exit a', 'enter zone'], ['enter a', 'enter a', 'enter zone']],
  ['android', [], ['enter a', 'enter a']],
])(
  '%s replays after a registration and a process start, and fires a small region at 100 m',
  async (platform, registered, started) => {
    const { phone, replay, hearAt } = await setUp(platform);
    expect(replay).toEqual(registered);
    phone.kill();
    expect([await hearAt(199), await hearAt(201), await hearAt(300), await hearAt(900)]).toEqual([[], started, [], []]);
  },
);

test.each([
  ['ios', 200, 300],
  ['android', 75, 900],
])('%s reports an Exit %i m late, and movement after 500 m and %i s', async (platform, late, gap) => {
  const { hearAt } = await setUp(platform);
  expect([await hearAt(-999 - late), await hearAt(-1001 - late)]).toEqual([[], ['exit zone']]);
  expect([await hearAt(-2000, gap - 1), await hearAt(-2000, 1), await hearAt(-2499, gap)]).toEqual([[], ['move'], []]);
});
