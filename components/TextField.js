import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import AppText from './AppText';
import Control from './Control';
import Glyph from './Glyph';

/** A field with its label above and its error below. With an `icon` the label is only spoken. */
export default function TextField({ label, icon, error, value, onChangeText, ...props }) {
  const [isFocused, setFocused] = useState(false);
  const [muted] = useColors('muted');
  const border = error ? 'border-danger' : isFocused ? 'border-accent' : 'border-track';
  return (
    <View className="gap-2">
      {!icon && <AppText variant="label">{label}</AppText>}
      <View className={`flex-row items-center gap-2 rounded-field border bg-card pl-3 ${border}`}>
        {icon && <Glyph name={icon} size={18} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={muted}
          maxFontSizeMultiplier={2}
          className="max-h-32 min-h-12 min-w-0 flex-1 py-3 font-regular text-[16px] text-strong web:resize-none web:outline-none"
          {...props}
        />
        {value !== '' && (
          <Control
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChangeText('')}
            className="items-center justify-center"
          >
            <Glyph name="close-circle" size={18} tone="muted" />
          </Control>
        )}
      </View>
      {error && (
        <AppText variant="meta" tone="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
    </View>
  );
}
