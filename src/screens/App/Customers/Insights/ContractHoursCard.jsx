import { faFileContract } from '@fortawesome/free-solid-svg-icons/faFileContract';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { ContractProgress } from './ContractProgress';
import { InsightCard } from './InsightCard';

export function ContractHoursCard({ contractHours, onPress }) {
  const { t } = useTranslation('customers');
  const { formatHours, formatNumber } = useFormatters();
  const cardProps = { icon: faFileContract, title: t('insights.contractHours'), onPress };

  if (!contractHours) {
    return <InsightCard {...cardProps} figure="–" caption={t('insights.noContract')} />;
  }
  const { contract, hours, overrunHours } = contractHours;
  if (contract.includedHours === null) {
    return <InsightCard {...cardProps} figure={formatHours(hours)} caption={t('insights.used')} />;
  }
  return (
    <InsightCard
      {...cardProps}
      figure={formatNumber(hours)}
      figureSuffix={t('insights.ofIncluded', { hours: formatHours(contract.includedHours) })}
      caption={overrunHours > 0 && t('insights.over', { hours: formatHours(overrunHours) })}
      isWarning={overrunHours > 0}
    >
      <ContractProgress contractHours={contractHours} />
    </InsightCard>
  );
}
