import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { createChangeFormatters } from '@formatters/changeFormatters';
import { useFormatters } from './useFormatters';

/** Describes the queued operations of the open desk. */
export function useChangeFormatters() {
  const { t } = useTranslation('sync');
  const formatters = useFormatters();
  const { currency } = useSession().desk;
  return useMemo(() => createChangeFormatters({ t, formatters, currency }), [t, formatters, currency]);
}
