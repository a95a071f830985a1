import { useStore } from 'zustand';

import App from '../../App';
import LeafletSurface from '../map/LeafletSurface';
import PhoneTime from './PhoneTime';

export default function PhoneFrame({ phone }) {
  const app = useStore(phone.store, (state) => state.app);
  const launches = useStore(phone.store, (state) => state.launches);
  const isLocked = useStore(phone.store, (state) => state.isLocked);
  const hasMapKey = useStore(phone.store, (state) => state.hasMapKey);
  return (
    <main className="sim-phone" aria-label="Phone">
      <div className="sim-app" inert={isLocked}>
        {app && <App key={launches} services={app} MapSurface={hasMapKey ? LeafletSurface : null} />}
      </div>
      {isLocked && (
        <div className="sim-lock">
          <PhoneTime phone={phone} />
          <p>Locked. Alerts arrive in the notification tray.</p>
          <button type="button" onClick={phone.open}>
            Unlock
          </button>
        </div>
      )}
    </main>
  );
}
