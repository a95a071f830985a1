import { View } from 'react-native';

import AppText from './AppText';
import Glyph from './Glyph';

/** Says why there is nothing to show, and what to do next. */
export default function EmptyNote({ icon, title, detail }) {
  return (
    <View className="items-center gap-2 px-2 py-6">
      <View className="mb-2 size-18 items-center justify-center rounded-full bg-tint">
        <Glyph name={icon} size={34} />
      </View>
      <AppText variant="card" isCentred>
        {title}
      </AppText>
      <AppText isCentred>{detail}</AppText>
    </View>
  );
}
