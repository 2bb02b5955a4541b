import { Button } from '@components/atoms/Button';
import { useFormatters } from '@hooks/useFormatters';
import { Notice } from './Notice';

/** The form's main button, below the reason for the last failed save. */
export function SubmitButton({ form, ...buttonProps }) {
  const { formatError } = useFormatters();
  return (
    <>
      {form.submitError && <Notice type="error" message={formatError(form.submitError)} />}
      <Button isLoading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
