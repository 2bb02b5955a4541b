import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { createChangeFormatters } from '@formatters/changeFormatters';
import { createFieldFormatters } from '@formatters/fieldFormatters';
import { createRefusalFormatters } from '@formatters/refusalFormatters';
import { useFormatters } from './useFormatters';

/** Describes the open desk's queued operations, their fields and their refusals. */
export function useChangeFormatters() {
  const { t } = useTranslation('sync');
  const formatters = useFormatters();
  const { user, desk } = useSession();
  const { currency } = desk;

  return useMemo(() => {
    const changeFormatters = createChangeFormatters({ t, formatters, currency });
    const fieldFormatters = createFieldFormatters({ t, formatters, currency });
    const refusalFormatters = createRefusalFormatters({
      t,
      formatters,
      changeFormatters,
      fieldFormatters,
      userId: user.id,
    });
    return { ...changeFormatters, ...fieldFormatters, ...refusalFormatters };
  }, [t, formatters, currency, user.id]);
}
