import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { createSyncFormatters } from '@formatters/display/syncFormatters';
import { useFormatters } from './useFormatters';

/** Describes the open desk's queued operations, their fields and their refusals. */
export function useChangeFormatters() {
  const { t } = useTranslation('sync');
  const formatters = useFormatters();
  const { user, desk } = useSession();
  const { currency } = desk;

  return useMemo(
    () => createSyncFormatters({ t, formatters, currency, userId: user.id }),
    [t, formatters, currency, user.id],
  );
}
