import { Button } from '@components/atoms/Button';
import { ErrorNotice } from './ErrorNotice';

/** The form's main button, below the reason for the last failed save. */
export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      {form.submitError && <ErrorNotice error={form.submitError} />}
      <Button isLoading={form.isSubmitting} onPress={form.submitInput} {...buttonProps} />
    </>
  );
}
