import { View } from 'react-native';

import { useAccess } from '../../hooks/useAccess';
import { useAction } from '../../hooks/useAction';
import { useAppParts } from '../../hooks/useAppParts';
import AppText from '../AppText';
import Card from '../Card';
import Glyph from '../Glyph';
import PillButton from '../PillButton';

function permissionRowsOf({ location, notifications }) {
  if (!location) return [];
  const hasLocation = location.level !== 'none';
  return [
    ['Notifications', notifications.isGranted],
    ['Location', hasLocation],
    ['Precise location', hasLocation && location.isPrecise],
    ['Background location', location.level === 'always'],
  ];
}

export default function PermissionsCard() {
  const [handleOpen] = useAction(useAppParts().openSystemSettings);
  return (
    <Card heading="Permissions">
      {permissionRowsOf(useAccess()).map(([name, isAllowed]) => (
        <View key={name} accessible className="flex-row items-center gap-2">
          <Glyph
            name={isAllowed ? 'checkmark-circle' : 'close-circle'}
            size={20}
            tone={isAllowed ? 'accent' : 'warning'}
          />
          <AppText tone="strong" className="flex-1">
            {name}
          </AppText>
          <AppText variant="meta" tone={isAllowed ? 'muted' : 'warning'}>
            {isAllowed ? 'Allowed' : 'Off'}
          </AppText>
        </View>
      ))}
      <PillButton kind="outline" label="Open system settings" onPress={() => handleOpen()} />
    </Card>
  );
}
