// The simulator's entry: the real app on a simulated phone, beside a panel that controls the phone.
import './global.css';
import './panel/panel.css';

import { registerRootComponent } from 'expo';
import { Suspense } from 'react';

import { createBrowserPhone } from './createBrowserPhone';
import Simulator from './panel/Simulator';

const booting = createBrowserPhone();

registerRootComponent(() => (
  <Suspense>
    <Simulator booting={booting} />
  </Suspense>
));
