import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@components/molecules/ErrorNotice';

/** The server answers alike for every email, so the cause never tells whether an account exists. */
export function SignInFailure({ error }) {
  const { t } = useTranslation('auth');

  return <ErrorNotice title={t('failed')} error={error} />;
}
