import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();

  return (
    <EmptyState
      icon={faTriangleExclamation}
      title={t('states.errorTitle')}
      message={formatError(error)}
      actionLabel={t('actions.retry')}
      actionIcon={faRotateRight}
      onAction={onRetry}
    />
  );
}
