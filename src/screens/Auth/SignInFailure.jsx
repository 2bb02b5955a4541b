import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@hooks/useFormatters';

/** The server answers alike for every email, so the cause never tells whether an account exists. */
export function SignInFailure({ error }) {
  const { t } = useTranslation('auth');
  const { formatError } = useFormatters();
  return <Notice type="error" title={t('failed')} message={formatError(error)} />;
}
