import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { HOUR_MS } from '../../constants/monitoring';
import { SAMPLE_WALK, STEP_MS } from '../samples/sampleWalk';
import PhoneTime from './PhoneTime';
import Toggle from './Toggle';

const PLAYED_STEP_MS = 300;
const CLOCK_JUMPS = { '+1 min': 60_000, '+1 h': HOUR_MS, '+13 h': 13 * HOUR_MS };

export default function WalkControls({ phone }) {
  const isLocked = useStore(phone.store, (state) => state.isLocked);
  const [isWalking, setWalking] = useState(false);

  useEffect(() => {
    if (!isWalking) return undefined;
    const steps = [...SAMPLE_WALK];
    const timer = setInterval(
      () => (steps.length > 0 ? phone.moveTo(steps.shift(), STEP_MS) : setWalking(false)),
      PLAYED_STEP_MS,
    );
    return () => clearInterval(timer);
  }, [phone, isWalking]);

  return (
    <div className="sim-wrap">
      <button type="button" className="sim-main" onClick={() => setWalking(!isWalking)}>
        {isWalking ? 'Stop the walk' : 'Play the walk'}
      </button>
      <Toggle label="Locked" isOn={isLocked} onChange={(isOn) => phone.set({ isLocked: isOn })} />
      <button type="button" onClick={() => phone.lock().then(phone.kill)}>
        Kill the app
      </button>
      <span className="sim-grow" />
      <PhoneTime phone={phone} />
      {Object.entries(CLOCK_JUMPS).map(([label, ms]) => (
        <button key={label} type="button" onClick={() => phone.advance(ms)}>
          {label}
        </button>
      ))}
    </div>
  );
}
