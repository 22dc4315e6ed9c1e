import { useRef } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError } from '../services/api/ApiError';
import { getErrorMessage } from '../services/api/errorMessages';

/**
 * Submits a valid form, one request at a time. The input stays after a failure,
 * whose text appears at the field that the server names, or as `errorMessage`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<unknown>
) {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const isInProgress = useRef(false);

  function showError(error: unknown) {
    const fieldNames =
      error instanceof ApiError ? Object.keys(error.fields) : [];
    const fieldName = fieldNames.find(name => name in form.getValues());
    form.setError((fieldName as FieldPath<Values> | undefined) ?? 'root', {
      message: getErrorMessage(error),
    });
  }

  async function submitForm(): Promise<void> {
    if (isInProgress.current) return;
    isInProgress.current = true;
    await form.handleSubmit(values => saveValues(values).catch(showError))();
    isInProgress.current = false;
  }

  return { submitForm, isSubmitting, errorMessage: errors.root?.message };
}
