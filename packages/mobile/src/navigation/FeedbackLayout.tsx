// Shows the toasts and the dialog above its children.

import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DialogCard } from '../components/feedback/DialogCard';
import { ToastBanner } from '../components/feedback/ToastBanner';
import { SafetyChromeContext } from '../context/SafetyChromeContext';
import { useServices } from '../context/ServicesContext';
import { isEmergency } from '../domain/panic';
import { useSession } from '../hooks/useSession';
import { usePanicTrigger } from '../screens/panic/usePanicTrigger';
import type { OpenDialog } from '../stores/feedback';
import { spacing } from '../theme/metrics';

// Keeps the SOS pill and the map buttons uncovered.
const TOAST_RIGHT_INSET = 88;

/** A dialog covers the screen's SOS, so it has its own, unless one is in progress. */
function DialogWithSos(dialog: OpenDialog) {
  const { panic } = useServices();
  const phase = useStore(panic.store, state => state.phase);
  const panicTrigger = usePanicTrigger();
  const hasSos = useSession().status === 'signedIn' && !isEmergency(phase);
  return (
    <SafetyChromeContext
      value={hasSos ? { ...panicTrigger, banners: [] } : null}
    >
      <DialogCard {...dialog} />
    </SafetyChromeContext>
  );
}

export function FeedbackLayout({ children }: PropsWithChildren) {
  const { feedback } = useServices();
  const insets = useSafeAreaInsets();
  const { toasts, dialog } = useStore(feedback.store);

  // The dialog is at the bottom of the screen, where the keyboard would cover it.
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  return (
    <>
      {/* If this view were flattened, each dialog would reparent the native screens. */}
      <View
        collapsable={false}
        style={styles.content}
        importantForAccessibility={dialog ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {dialog && <DialogWithSos {...dialog} />}
      <View style={[styles.toasts, { top: insets.top + spacing.s }]}>
        {toasts.map(toast => (
          <ToastBanner
            key={toast.message}
            {...toast}
            onDismiss={() => feedback.dismissToast(toast)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toasts: {
    position: 'absolute',
    left: spacing.l,
    right: TOAST_RIGHT_INSET,
    pointerEvents: 'box-none',
  },
});
