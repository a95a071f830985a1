import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import { ToastContext } from './contexts/ToastContext';
import Glyph from './Glyph';

const SHOWN_MS = 4000;
const ERROR_SHOWN_MS = 8000;

/** Shows one short message at a time, above every screen and sheet. Touches pass through it. */
export default function ToastLayer({ children }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const show = useCallback((message, { isError = false } = {}) => setToast({ message, isError }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.isError ? ERROR_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        className="pointer-events-none absolute inset-0 items-center justify-end px-5"
      >
        {toast && (
          <View
            role="status"
            className={`flex-row items-center gap-2 rounded-field px-4 py-3 shadow-soft ${toast.isError ? 'bg-danger' : 'bg-strong'}`}
            style={{ marginBottom: insets.bottom + 16 }}
          >
            <Glyph name={toast.isError ? 'alert-circle' : 'checkmark-circle'} size={20} tone="card" />
            <AppText variant="chip" tone="card" className="shrink">
              {toast.message}
            </AppText>
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}
