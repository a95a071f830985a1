import { useStore } from 'zustand';

const FORMAT = new Intl.DateTimeFormat('en-GB', { weekday: 'short', hour: '2-digit', minute: '2-digit' });

export default function PhoneTime({ phone }) {
  return <time>{useStore(phone.store, (state) => FORMAT.format(state.now))}</time>;
}
