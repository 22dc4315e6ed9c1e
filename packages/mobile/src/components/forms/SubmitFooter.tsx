// A form's submit button, below the reason for its last failure.

import { Button } from '../controls/Button';
import { InlineError } from '../feedback/InlineError';

interface SubmitFooterProps {
  label: string;
  isSubmitting: boolean;
  errorMessage?: string;
  onSubmit: () => void;
}

export function SubmitFooter({
  label,
  isSubmitting,
  errorMessage,
  onSubmit,
}: SubmitFooterProps) {
  return (
    <>
      <InlineError message={errorMessage} />
      <Button label={label} isLoading={isSubmitting} onPress={onSubmit} />
    </>
  );
}
