import { useAppParts } from '../hooks/useAppParts';
import { useMonitorStatus } from '../hooks/useMonitorStatus';
import SwitchRow from './SwitchRow';

const MODE_TEXTS = {
  off: 'Off. You get no alerts.',
  blocked: "Paused. Alerts can't reach you.",
  starting: 'Starting…',
  idle: 'On, with nothing to watch.',
  foreground: 'On while Pinnear is open.',
  watching: 'On, even when your phone is locked.',
};

export default function MonitoringSwitch({ variant }) {
  const { library } = useAppParts();
  const { mode, canMonitor } = useMonitorStatus();
  return (
    <SwitchRow
      label="Monitoring"
      variant={variant}
      detail={MODE_TEXTS[mode]}
      isOn={mode !== 'off'}
      isDisabled={!canMonitor}
      onChange={(monitoringEnabled) => library.changeSettings({ monitoringEnabled })}
    />
  );
}
