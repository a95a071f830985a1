// The whole app on a simulated phone, and the gestures that drive it.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { useStore } from 'zustand';

import App from '../../App';
import { loadThemeColors } from './loadThemeColors';
import PinListMap from './PinListMap';
import { createWorld, spot } from './world';

configure({ asyncUtilTimeout: 10_000 });
loadThemeColors();

export const EIGHT = [
  spot('Café Luna', 1000, 0, { address: '1 Moon Street' }),
  spot('City Museum', -1500),
  spot('Harbour Bar', 0, 2000),
  spot('River Park', 0, -2500),
  spot('Grand Hotel', 3000),
  spot('Corner Bookshop', -3500),
  spot('Pizzeria Uno', 0, 4000),
  spot('Noodle House', 0, -4500),
];

function Phone({ phone, MapSurface }) {
  const { app, launches } = useStore(phone.store);
  return app && <App key={launches} services={app} MapSurface={MapSurface} />;
}

/** Does something, and waits for all that the app makes of it. */
export const happen = (action) =>
  act(async () => {
    await action?.();
    await new Promise((resolve) => setImmediate(resolve));
  });

export async function renderApp({ MapSurface = PinListMap, ...options } = {}) {
  const world = await createWorld({ lists: { Weekend: EIGHT }, ...options });
  render(<Phone phone={world.phone} MapSurface={MapSurface} />);
  await happen();
  return world;
}

export const control = (name, role = 'button') => screen.getByRole(role, { name });

export async function fire(element, event, ...args) {
  fireEvent(element, event, ...args);
  await happen();
}

export const tap = (name, role) => fire(control(name, role), 'press');
export const type = (label, text) => fire(screen.getByLabelText(label), 'changeText', text);

export async function tapEach(...names) {
  for (const name of names) await tap(name);
}

export const slider = () => screen.UNSAFE_root.findAll((node) => node.props.onSlidingComplete)[0];
