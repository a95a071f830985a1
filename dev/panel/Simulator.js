import { use } from 'react';

import PhoneFrame from './PhoneFrame';
import SampleLinks from './SampleLinks';
import Switches from './Switches';
import Tray from './Tray';
import WalkControls from './WalkControls';
import WorldMap from './WorldMap';

export default function Simulator({ booting }) {
  const phone = use(booting);
  return (
    <div className="sim-page">
      <PhoneFrame phone={phone} />
      <aside className="sim-panel" aria-label="Simulator">
        <section className="sim-wide">
          <h2>Simulated world</h2>
          <WorldMap phone={phone} />
          <WalkControls phone={phone} />
        </section>
        <SampleLinks phone={phone} />
        <Tray phone={phone} />
        <Switches phone={phone} />
      </aside>
    </div>
  );
}
