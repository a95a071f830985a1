import { FOREGROUND_CHECK_MS } from '../constants/monitoring';

/** Runs what belongs to the foreground only while the app is there: iOS mounts the screens on a background launch too. */
export function followPresence({ presence, clock, connectivity }, { library, monitor, position, network }) {
  let stops = null;

  function handleTick() {
    monitor.wake({ type: 'tick' });
    position.setFollowing(true);
  }

  function handleChange(isForeground) {
    position.setFollowing(isForeground);
    if (isForeground) {
      monitor.wake({ type: 'resume' });
      library.open();
      stops ??= [
        clock.every(FOREGROUND_CHECK_MS, handleTick),
        connectivity.onChange((isOnline) => network.setState({ isOnline })),
      ];
    } else {
      stops?.forEach((stop) => stop());
      stops = null;
    }
  }

  presence.onChange(handleChange);
  handleChange(presence.isForeground());
}
