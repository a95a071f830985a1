import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Uniwind } from 'uniwind';

import { loadThemeColors } from '../../../test/support/loadThemeColors';
import { at, HOME } from '../../../test/support/world';
import { frameAround } from '../../../utils/mapFrames';
import GoogleMapSurface from '../GoogleMapSurface';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
  PROVIDER_GOOGLE: 'google',
}));
jest.useFakeTimers();
loadThemeColors();

const rest = () => act(() => jest.advanceTimersByTimeAsync(1000));
const native = (type) => screen.UNSAFE_getByType(type);

function FramedSurface(props) {
  const [frame, setFrame] = useState(frameAround(HOME));
  return <GoogleMapSurface frame={frame} onFrameChange={setFrame} {...props} />;
}

const surface = ({ visited = false, ...props } = {}) => (
  <FramedSurface
    markers={[{ key: '7', ...HOME, label: 'Café', color: '#FF9800', place: { category: 'food', visited } }]}
    user={{ ...HOME, radiusMeters: 350 }}
    {...props}
  />
);

test("draws Google's map with the dot, the radius and a pin that can be tapped", async () => {
  const onMarkerPress = jest.fn();
  render(surface({ onMarkerPress }));
  await rest();
  expect(native('MapView').props).toMatchObject({ provider: 'google', showsUserLocation: true });
  expect(native('Circle').props).toMatchObject({ center: HOME, radius: 350, fillColor: '#00c2cb29' });
  fireEvent.press(native('Marker'));
  expect(onMarkerPress.mock.calls).toMatchObject([[{ key: '7' }]]);
});

test('pictures a pin again after a visit and after a change of theme, which keeps the frame', async () => {
  const isTracking = () => native('Marker').props.tracksViewChanges;
  render(surface());
  await rest();
  expect(isTracking()).toBe(false);
  screen.rerender(surface({ visited: true }));
  expect(isTracking()).toBe(true);

  await rest();
  fireEvent(native('MapView'), 'regionChangeComplete', frameAround(at(900)));
  await act(async () => Uniwind.setTheme('dark'));
  expect(isTracking()).toBe(true);
  expect(native('MapView').props).toMatchObject({ userInterfaceStyle: 'dark', initialRegion: at(900) });
});
