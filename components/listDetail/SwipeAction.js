import { View } from 'react-native';

import AppText from '../AppText';
import Control from '../Control';
import Glyph from '../Glyph';

/** What a swipe uncovers. Until one begins it only holds its width, so a row at rest has no hidden buttons. */
export default function SwipeAction({ isShown, isDanger, icon, label, onPress }) {
  const tone = isDanger ? 'card' : 'ink';
  return (
    <View className={`w-26 ${isDanger ? 'pl-2' : 'pr-2'}`}>
      {isShown && (
        <Control
          label={label}
          onPress={onPress}
          className={`flex-1 items-center justify-center rounded-card ${isDanger ? 'bg-danger' : 'bg-teal'}`}
        >
          <Glyph name={icon} size={20} tone={tone} />
          <AppText variant="meta" tone={tone} isCentred numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </Control>
      )}
    </View>
  );
}
