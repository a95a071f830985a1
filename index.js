// The phone's entry. A background wake runs this file too, with about ten seconds to spend and nothing to show.
import './global.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';

import { createServices } from './services/createServices';
import { defineBackgroundTasks } from './services/device/backgroundTasks';
import { createDeviceAdapters } from './services/device/createDeviceAdapters';
import { getText } from './services/device/getText';
import { createListFetcher } from './services/importing/createListFetcher';

const adapters = createDeviceAdapters();
const services = createServices({ ...adapters, fetchList: createListFetcher(getText) });

// At module scope: the phone unregisters a task whose event finds it undefined.
defineBackgroundTasks(services.monitor.wake);

SplashScreen.preventAutoHideAsync();

function Root() {
  // Required here, so that a wake with no screens does not pay for loading them.
  const App = require('./App').default;
  // Without a key, mounting Google's map crashes Android.
  const hasMapKey = Constants.expoConfig?.extra?.hasMapKey?.[adapters.platform];
  const MapSurface = hasMapKey ? require('./components/map/GoogleMapSurface').default : null;
  return <App services={services} MapSurface={MapSurface} onShown={SplashScreen.hide} />;
}

registerRootComponent(Root);
