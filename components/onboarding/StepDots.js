import { View } from 'react-native';

export default function StepDots({ index, count }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${index + 1} of ${count}`}
      className="flex-row justify-center gap-1.5 pt-2 pb-4"
    >
      {Array.from({ length: count }, (_, dot) => (
        <View key={dot} className={`h-2 rounded-full ${dot === index ? 'w-6 bg-teal' : 'w-2 bg-track'}`} />
      ))}
    </View>
  );
}
