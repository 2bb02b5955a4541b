import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { useAction } from '@hooks/actions/useAction';
import { useFormField } from '@hooks/forms/useFormField';
import { isPossibleAccountEmail } from '@waydesk/domain';

/**
 * Appears when the form has refused an `email` that an older account can have, such as root@localhost.
 * The server does not say which accounts exist, so only the user can tell it from a typing error.
 */
export function UnusualEmailButton({ onSubmit }) {
  const { t } = useTranslation('input');
  const { value, error } = useFormField('email');
  const email = value.trim().toLowerCase();
  const submission = useAction(() => onSubmit({ email }));

  if (!error || !isPossibleAccountEmail(email)) return null;
  return (
    <Button
      variant="text"
      size="small"
      label={t('email.unusual')}
      isLoading={submission.isRunning}
      onPress={submission.runAction}
    />
  );
}
