import { useStore } from 'zustand';

export default function Tray({ phone }) {
  const tray = useStore(phone.store, (state) => state.tray);
  const handoff = useStore(phone.store, (state) => state.handoffs.at(-1));
  return (
    <section aria-label="Notification tray">
      <h2>Notification tray</h2>
      <div className="sim-tray">
        {tray.length === 0 && <small>Empty. Click an alert here to open it.</small>}
        {tray.map((alert) => (
          <button key={alert.id} type="button" onClick={() => phone.tap(alert)}>
            <b>{alert.title}</b>
            <small>{alert.body}</small>
          </button>
        ))}
      </div>
      {handoff && <small>{handoff}</small>}
    </section>
  );
}
