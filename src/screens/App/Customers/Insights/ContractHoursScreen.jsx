import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faFileContract } from '@fortawesome/free-solid-svg-icons/faFileContract';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/atoms/Text';
import { EmptyState } from '@components/molecules/EmptyState';
import { DownloadState } from '@components/organisms/DownloadState';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useContractText } from '../useContractText';
import { ContractProgress } from './ContractProgress';
import { InsightRecords } from './InsightRecords';
import { InsightScreen } from './InsightScreen';

export function ContractHoursScreen({ route }) {
  const { t } = useTranslation('customers');

  return (
    <InsightScreen customerId={route.params.customerId} title={t('insights.contractHours')}>
      {({ contractHours }) => (contractHours ? <ContractRecords contractHours={contractHours} /> : <NoContract />)}
    </InsightScreen>
  );
}

function ContractRecords({ contractHours }) {
  const { contract, hours, overrunHours, items } = contractHours;
  const { t } = useTranslation('customers');
  const { formatHours, formatNumber } = useFormatters();
  const { formatContractTerm } = useContractText();
  const hasIncludedHours = contract.includedHours !== null;
  const figure = hasIncludedHours
    ? `${formatNumber(hours)} ${t('insights.ofIncluded', { hours: formatHours(contract.includedHours) })}`
    : formatHours(hours);

  return (
    <InsightRecords
      period={formatContractTerm(contract)}
      figure={figure}
      rule={t('insights.contractHoursRule')}
      items={items}
      emptyState={
        <EmptyState icon={faClock} title={t('insights.noContractTime')} message={t('insights.noContractTimeMessage')} />
      }
    >
      {hasIncludedHours && <ContractProgress contractHours={contractHours} />}
      {overrunHours > 0 && (
        <Text variant="label" color="error">
          {t('insights.over', { hours: formatHours(overrunHours) })}
        </Text>
      )}
    </InsightRecords>
  );
}

function NoContract() {
  const { t } = useTranslation('customers');

  return (
    <DownloadState resource="contracts" title={t('contract.notDownloaded')} message={t('list.notDownloadedMessage')}>
      <EmptyState icon={faFileContract} title={t('insights.noContract')} message={t('insights.noContractMessage')} />
    </DownloadState>
  );
}
