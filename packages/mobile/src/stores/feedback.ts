// The toast and the dialog that appear above every screen.

import { createStore } from 'zustand/vanilla';

export interface Toast {
  tone: 'success' | 'warning' | 'neutral';
  message: string;
}

export interface DialogOption<Value> {
  label: string;
  value: Value;
  variant?: 'primary' | 'neutral' | 'destructive';
  /** Shown at the end of a `list` row. */
  detail?: string;
  /** Marks the current choice of a `list`. */
  isSelected?: boolean;
}

export interface Dialog<Value> {
  title: string;
  message?: string;
  options: DialogOption<Value>[];
  /** Buttons by default; `list` shows rows, for many equal choices. */
  layout?: 'buttons' | 'list';
  cancelLabel?: string;
}

export interface OpenDialog extends Dialog<unknown> {
  onClose: (value: unknown) => void;
}

interface Confirmation extends Omit<Dialog<never>, 'options'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

const TOAST_DURATION_MS = { success: 3500, neutral: 5000, warning: 8000 };

export function createFeedback() {
  const store = createStore<{ toasts: Toast[]; dialog: OpenDialog | null }>(
    () => ({ toasts: [], dialog: null })
  );

  let areDialogsBlocked = false;

  function dismissToast(toast: Toast): void {
    store.setState(({ toasts }) => ({
      toasts: toasts.filter(other => other !== toast),
    }));
  }

  function showToast(tone: Toast['tone'], message: string): void {
    const toast = { tone, message };
    // A warning stays for its whole duration; a newer toast replaces any other.
    store.setState(({ toasts }) => ({
      toasts: [
        ...toasts.filter(
          other => other.tone === 'warning' && other.message !== message
        ),
        toast,
      ],
    }));
    setTimeout(() => dismissToast(toast), TOAST_DURATION_MS[tone]);
  }

  function cancelDialog(): void {
    store.getState().dialog?.onClose(null);
  }

  function setDialogsBlocked(isBlocked: boolean): void {
    areDialogsBlocked = isBlocked;
  }

  /** Resolves with the chosen option's value, or null if cancelled or blocked. */
  function showDialog<Value>(dialog: Dialog<Value>): Promise<Value | null> {
    if (areDialogsBlocked) return Promise.resolve(null);
    cancelDialog();
    return new Promise(resolve => {
      function onClose(value: unknown) {
        store.setState({ dialog: null });
        resolve(value as Value | null);
      }
      store.setState({ dialog: { ...dialog, onClose } });
    });
  }

  async function askConfirmation({
    confirmLabel,
    isDestructive,
    ...dialog
  }: Confirmation): Promise<boolean> {
    const variant = isDestructive ? 'destructive' : 'primary';
    const value = await showDialog({
      ...dialog,
      options: [{ label: confirmLabel, value: true, variant }],
    });
    return value === true;
  }

  return {
    store,
    showToast,
    dismissToast,
    showDialog,
    cancelDialog,
    setDialogsBlocked,
    askConfirmation,
  };
}
