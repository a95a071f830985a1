import { View } from 'react-native';

import AppText from './AppText';
import Control from './Control';
import Glyph from './Glyph';

/** A warning in the flow of a screen, with its way out if there is one. */
export default function NoticeBanner({ icon = 'warning', title, detail, action, onAction }) {
  return (
    <View role="alert" className={`flex-row gap-3 rounded-field bg-warning-tint px-4 pt-3 ${action ? 'pb-1' : 'pb-3'}`}>
      <Glyph name={icon} size={20} tone="warning" />
      <View className="flex-1">
        <AppText variant="chip">{title}</AppText>
        {detail && (
          <AppText variant="meta" tone="body" className="mt-0.5">
            {detail}
          </AppText>
        )}
        {action && (
          <Control label={action} onPress={onAction} className="flex-row items-center gap-1 self-start">
            <AppText variant="chip" tone="warning" className="shrink">
              {action}
            </AppText>
            <Glyph name="chevron-forward" size={16} tone="warning" />
          </Control>
        )}
      </View>
    </View>
  );
}
