import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { useFormatters } from '@hooks/formatting/useFormatters';

export function useContractText() {
  const { t } = useTranslation('customers');
  const { formatDate, formatDateRange, formatHours, formatMoney } = useFormatters();
  const { currency } = useSession().desk;

  function formatContractTitle({ type, includedHours }) {
    const typeText = t(`contract.types.${type}`);
    if (includedHours === null) return typeText;
    return t('contract.withHours', { type: typeText, hours: formatHours(includedHours) });
  }

  function formatContractTerm({ startDate, endDate }) {
    return endDate ? formatDateRange(startDate, endDate) : t('contract.from', { date: formatDate(startDate) });
  }

  function formatContractRate({ hourlyRate }) {
    return t('contract.rate', { amount: formatMoney(hourlyRate, currency) });
  }

  return { formatContractTitle, formatContractTerm, formatContractRate };
}
