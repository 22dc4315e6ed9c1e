import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';

/** Returns a function that asks before typed input is discarded. */
export function useDiscardConfirmation() {
  const { feedback } = useServices();
  return () =>
    feedback.askConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/**
 * Asks before the screen closes with unsaved input. A form that closes itself
 * on saving passes `isDirty && !isSubmitting`.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
