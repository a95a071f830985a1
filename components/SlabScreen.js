import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import BackDisc from './BackDisc';
import GradientFill from './GradientFill';
import Screen from './Screen';

/** Scrolling cards under a header slab. With `actions` the title is at the left; without, it is centred beside Back. */
export default function SlabScreen({ title, actions, hasSky, sheet, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen sheet={sheet}>
      {hasSky && <GradientFill tones={['sky-1', 'sky-2', 'sky-3', 'sky-4']} />}
      <View
        className="z-10 flex-row items-center gap-2 rounded-b-slab border-b border-hairline bg-card px-5 pb-4 shadow-soft"
        style={{ paddingTop: insets.top + 12 }}
      >
        {!actions && <BackDisc />}
        <AppText
          variant="title"
          role="heading"
          isCentred={!actions}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1"
        >
          {title}
        </AppText>
        {actions ?? <View className="w-11" />}
      </View>
      {/* Pulled up, so that cards scroll under the slab's corners instead of being cut off below them. */}
      <ScrollView className="-mt-8" automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-5 pt-12" style={{ paddingBottom: insets.bottom + 24 }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
