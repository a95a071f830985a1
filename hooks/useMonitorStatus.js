import { useStore } from 'zustand';

import { monitorStatusOf } from '../utils/monitorStatus';
import { useAccess } from './useAccess';
import { useAppParts } from './useAppParts';
import { useLibrary } from './useLibrary';

export function useMonitorStatus() {
  const isEnabled = useLibrary((state) => state.settings.monitoringEnabled);
  return monitorStatusOf(isEnabled, useAccess(), useStore(useAppParts().monitor.store));
}
