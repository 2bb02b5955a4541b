import { useTranslation } from 'react-i18next';
import { useFormatters } from '@hooks/useFormatters';
import { Notice } from './Notice';

/** The user's text for `error`, with a retry action when `onRetry` is given. */
export function ErrorNotice({ error, title, onRetry }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return (
    <Notice
      type="error"
      title={title}
      message={formatError(error)}
      actionLabel={t('actions.retry')}
      onAction={onRetry}
    />
  );
}
