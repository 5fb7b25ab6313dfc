import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../../context/ToastContext';
import { colors, floatingShadow, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 2500;

/** Clears the tab bar and a screen's bottom bar. */
const BOTTOM_OFFSET = 88;

export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Icon name="check" size={20} />
          <AppText variant="smallStrong">{toast.message}</AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...floatingShadow,
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.selectionBorder,
    backgroundColor: colors.selectionBackground,
    pointerEvents: 'none',
  },
});
