import { KeyboardAvoidingView, View } from 'react-native';

/** The ground of every screen. While a `sheet` is open, the rest is out of reach of screen readers and the keyboard too. */
export default function Screen({ sheet, children }) {
  const isCovered = Boolean(sheet);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View className="flex-1 overflow-hidden">
        <View className="flex-1" aria-hidden={isCovered} inert={isCovered}>
          {children}
        </View>
        {sheet}
      </View>
    </KeyboardAvoidingView>
  );
}
