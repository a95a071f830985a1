import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useColors } from '../hooks/useColors';

const ACROSS = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** Fills its parent with theme colours, top to bottom or left to right. */
export default function GradientFill({ tones, isAcross }) {
  return <LinearGradient colors={useColors(...tones)} style={StyleSheet.absoluteFill} {...(isAcross && ACROSS)} />;
}
