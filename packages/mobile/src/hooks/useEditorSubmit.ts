import type { StackActionType } from '@react-navigation/native';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useServices } from '../context/ServicesContext';
import { useCloseScreen } from './useCloseScreen';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmit } from './useFormSubmit';
import { useRefetchResources } from './useRefetchResources';

interface EditorOptions<Values> {
  saveValues: (values: Values) => Promise<void>;
  /** Refetched after a failure too, which stale data may have caused. */
  changedResources: string[];
  confirmation: string;
  closeAction?: StackActionType;
  /** Lets the screen close with unsaved input, without a question. */
  isDiscardAllowed?: boolean;
}

/** Submits a form that fills a screen, and closes the screen once it is saved. */
export function useEditorSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  options: EditorOptions<Values>
) {
  const { feedback } = useServices();
  const closeScreen = useCloseScreen();
  const { isDirty, errors } = useFormState({ control: form.control });
  const refetchResources = useRefetchResources(options.changedResources);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      try {
        await options.saveValues(values);
      } catch (error) {
        void refetchResources();
        throw error;
      }
      await refetchResources();
      feedback.showToast('success', options.confirmation);
      closeScreen(options.closeAction);
    }
  );
  useDiscardGuard(isDirty && !isSubmitting && !options.isDiscardAllowed);

  // The field with the error may be scrolled out of view.
  const hasFieldErrors = Object.keys(errors).length > 0;
  return {
    onSubmit: submitForm,
    isSubmitting,
    errorMessage:
      errorMessage ?? (hasFieldErrors ? 'Check the marked fields.' : undefined),
  };
}
