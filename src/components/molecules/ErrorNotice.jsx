import { useTranslation } from 'react-i18next';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { Notice } from './Notice';

/** The user's text for `error`. `onRetry` adds a retry action, and makes `title` default to that of a failed read. */
export function ErrorNotice({ error, title, onRetry }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return (
    <Notice
      type="error"
      title={title ?? (onRetry && t('states.errorTitle'))}
      message={formatError(error)}
      actionLabel={t('actions.retry')}
      onAction={onRetry}
    />
  );
}
