import Constants from 'expo-constants';
import { useState } from 'react';

import AppText from '../components/AppText';
import Card from '../components/Card';
import EraseSheet from '../components/EraseSheet';
import MonitoringSwitch from '../components/MonitoringSwitch';
import PillButton from '../components/PillButton';
import ProblemBanners from '../components/ProblemBanners';
import PermissionsCard from '../components/settings/PermissionsCard';
import RadiusCard from '../components/settings/RadiusCard';
import SettingSegments from '../components/settings/SettingSegments';
import SlabScreen from '../components/SlabScreen';
import { COOLDOWN_CHOICES_H } from '../constants/monitoring';
import { countOf } from '../utils/text';

const COOLDOWNS = COOLDOWN_CHOICES_H.map((hours) => ({
  value: hours,
  text: `${hours} h`,
  label: countOf(hours, 'hour'),
}));
const THEMES = [
  { value: 'system', text: 'System' },
  { value: 'light', text: 'Light' },
  { value: 'dark', text: 'Dark' },
];

export default function SettingsScreen() {
  const [isErasing, setErasing] = useState(false);
  return (
    <SlabScreen title="Settings" hasSky sheet={isErasing && <EraseSheet onClose={() => setErasing(false)} />}>
      <RadiusCard />
      <Card heading="Alerts">
        <MonitoringSwitch />
        <ProblemBanners />
      </Card>
      <Card heading="Alert cooldown">
        <SettingSegments setting="cooldownHours" label="Alert cooldown" choices={COOLDOWNS} />
        <AppText variant="meta">
          A place alerts again only after this long, and only once you have left and come back.
        </AppText>
      </Card>
      <Card heading="Theme">
        <SettingSegments setting="theme" label="Theme" choices={THEMES} />
      </Card>
      <PermissionsCard />
      <Card heading="Your data">
        <AppText>Your places are stored only on this phone. Pinnear has no account, server or analytics.</AppText>
        <PillButton kind="danger" icon="trash" label="Delete all data" onPress={() => setErasing(true)} />
      </Card>
      <AppText variant="meta" tone="strong" isCentred className="mt-2">
        Pinnear {Constants.expoConfig?.version}
        {'\n'}Borders © OpenStreetMap contributors (ODbL)
      </AppText>
    </SlabScreen>
  );
}
