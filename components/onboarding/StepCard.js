import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import AppText from '../AppText';
import Glyph from '../Glyph';

// On a shorter screen the disc would push the instructions out of sight.
const ROOMY_DP = 720;

export default function StepCard({ tone, icon, title, text, instructions }) {
  const [color] = useColors(tone);
  const hasRoom = useWindowDimensions().height >= ROOMY_DP || !instructions;
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow items-center justify-center gap-4 px-7 py-5">
      {hasRoom && (
        <>
          <View
            className="mb-3 size-[110px] items-center justify-center rounded-full border-[1.5px] bg-hairline"
            style={{ borderColor: color, boxShadow: `0 0 32px -6px ${color}` }}
          >
            <Glyph name={icon} size={48} tone={tone} />
          </View>
          <View className="h-[3px] w-9 rounded-full" style={{ backgroundColor: color }} />
        </>
      )}
      <AppText variant={hasRoom ? 'display' : 'card'} role="heading" isCentred>
        {title}
      </AppText>
      <AppText isCentred>{text}</AppText>
      {instructions && (
        <View className="gap-3 self-stretch rounded-card bg-hairline p-4">
          {instructions.map((instruction, index) => (
            <View key={instruction.icon} className="flex-row items-center gap-3">
              <AppText variant="button" tone="accent" isCentred className="min-w-4">
                {index + 1}
              </AppText>
              <AppText tone="strong" className="flex-1">
                {instruction.text}
              </AppText>
              <Glyph name={instruction.icon} />
            </View>
          ))}
        </View>
      )}
    </ScrollView>
  );
}
