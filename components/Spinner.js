import { ActivityIndicator } from 'react-native';

import { useColors } from '../hooks/useColors';

export default function Spinner({ tone = 'accent' }) {
  const [color] = useColors(tone);
  return <ActivityIndicator color={color} aria-label="Working" />;
}
