import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../hooks/useColors';

/** An icon in one of the theme's colours. It is decoration: the control around it carries the label. */
export default function Glyph({ name, size = 22, tone = 'accent' }) {
  const [color] = useColors(tone);
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
