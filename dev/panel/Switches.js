import { useStore } from 'zustand';

import Toggle from './Toggle';

const PLATFORMS = { ios: 'iOS', android: 'Android' };
const SCHEMES = { 'comgooglemaps://': 'Google Maps installed', 'waze://': 'Waze installed' };

export default function Switches({ phone }) {
  const state = useStore(phone.store);
  const flag = (key) => ({ isOn: state[key], onChange: (isOn) => phone.set({ [key]: isOn }) });
  const setLevel = (on, off) => (isOn) => phone.set({ locationLevel: isOn ? on : off });

  function setInstalled(scheme, isOn) {
    const others = state.installedSchemes.filter((installed) => installed !== scheme);
    phone.set({ installedSchemes: isOn ? [...others, scheme] : others });
  }

  return (
    <section>
      <h2>Phone</h2>
      <div className="sim-wrap">
        {Object.entries(PLATFORMS).map(([platform, label]) => (
          <Toggle
            key={platform}
            type="radio"
            label={label}
            isOn={state.platform === platform}
            onChange={() => phone.set({ platform })}
          />
        ))}
        <Toggle label="Offline" isOn={!state.isOnline} onChange={(isOn) => phone.set({ isOnline: !isOn })} />
        {Object.entries(SCHEMES).map(([scheme, label]) => (
          <Toggle
            key={scheme}
            label={label}
            isOn={state.installedSchemes.includes(scheme)}
            onChange={(isOn) => setInstalled(scheme, isOn)}
          />
        ))}
      </div>
      {/* On a phone these are changed in the system settings, and the app learns of them when it comes back. */}
      <div className="sim-wrap" onChange={() => state.isLocked || phone.returnToApp()}>
        <Toggle label="Notifications" {...flag('allowsNotifications')} />
        <Toggle
          label="Foreground location"
          isOn={state.locationLevel !== 'none'}
          onChange={setLevel('foreground', 'none')}
        />
        <Toggle
          label="Background location"
          isOn={state.locationLevel === 'always'}
          onChange={setLevel('always', 'foreground')}
        />
        <Toggle label="Precise location" {...flag('isPrecise')} />
        <Toggle label="Location switched on" {...flag('isLocationOn')} />
        <Toggle label="Say yes to prompts" {...flag('allowsPrompts')} />
      </div>
      <div className="sim-wrap">
        <Toggle label="Map key" {...flag('hasMapKey')} />
        <Toggle label="Refuse regions" {...flag('refusesRegions')} />
        <Toggle label="Places unreadable" {...flag('failsToReadPlaces')} />
        <Toggle label="Storage unreadable" {...flag('failsToRead')} />
      </div>
    </section>
  );
}
