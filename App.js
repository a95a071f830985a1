import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppPartsProvider } from './components/contexts/AppPartsContext';
import LaunchGate from './components/LaunchGate';
import RenderGuard from './components/RenderGuard';
import ToastLayer from './components/ToastLayer';
import AppStack from './navigation/AppStack';

/**
 * @param {object} props
 * @param {import('./services/createServices').Services} props.services
 * @param {React.ComponentType<import('./components/map/PlaceMap').MapSurfaceProps> | null} props.MapSurface null in a
 *   build that cannot draw a map
 * @param {() => void} [props.onShown] called once there is a screen to look at
 */
export default function App({ services, MapSurface, onShown }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppPartsProvider services={services} MapSurface={MapSurface}>
          <RenderGuard onCaught={onShown}>
            <ToastLayer>
              <LaunchGate onShown={onShown}>
                <AppStack />
              </LaunchGate>
            </ToastLayer>
          </RenderGuard>
        </AppPartsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
