import { noop } from 'es-toolkit';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { Colors } from '../theme/colors';
import { useThemedStyles } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { Banner } from './Banner';

const TOAST_DURATION_MS = 5000;

type Toast = { message: string; onUndo?: () => void };

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(noop);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** For confirmations and undo. A toast sits under an open sheet, so errors use a `Banner`. */
export function useShowToast(): (toast: Toast) => void {
  return use(SetToastContext);
}

/** Each screen has an outlet, so a toast outlives navigation and clears the footer and tab bar. */
export function ToastOutlet(): ReactNode {
  const styles = useThemedStyles(createStyles);
  const toast = use(ToastContext);
  const setToast = use(SetToastContext);
  if (!toast) return null;

  const handleUndo = (): void => {
    setToast(null);
    toast.onUndo?.();
  };

  return (
    <Banner
      icon="checkmark-circle"
      message={toast.message}
      action={toast.onUndo && { label: 'Undo', onPress: handleUndo }}
      style={styles.toast}
    />
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      bottom: spacing.sm,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
    },
  });
