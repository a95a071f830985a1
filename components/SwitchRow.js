import { Switch, View } from 'react-native';

import { useAction } from '../hooks/useAction';
import { useColors } from '../hooks/useColors';
import AppText from './AppText';
import Control from './Control';

/** A row that is one large switch. It shows what is stored, so it stays put if `onChange` fails. */
export default function SwitchRow({ label, detail, variant = 'row', isOn, isDisabled, onChange }) {
  const [on, off, thumb] = useColors('teal', 'track', 'snow');
  const [handleChange] = useAction(onChange);
  return (
    <Control
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => handleChange(!isOn)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <AppText variant={variant}>{label}</AppText>
        {detail && <AppText variant="meta">{detail}</AppText>}
      </View>
      <View aria-hidden inert className="pointer-events-none">
        <Switch
          value={isOn}
          trackColor={{ true: on, false: off }}
          ios_backgroundColor={off}
          thumbColor={thumb}
          activeThumbColor={thumb}
        />
      </View>
    </Control>
  );
}
