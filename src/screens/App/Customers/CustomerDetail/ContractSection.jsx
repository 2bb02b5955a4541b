import { faFileContract } from '@fortawesome/free-solid-svg-icons/faFileContract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { excludeRefused } from '@calculations/refusedRecords';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SectionRows } from '@components/organisms/SectionRows';
import { useToday } from '@hooks/device/useToday';
import { useContracts } from '@hooks/records/useContracts';
import { useAreInsightsComplete, useCustomerInsights } from '@hooks/records/useInsights';
import { useCurrentMember } from '@hooks/records/useMembers';
import { findContractInForce, getContractStatus, isManager } from '@waydesk/domain';
import { ContractRow } from './ContractRow';
import { ContractSheet } from './ContractSheet';

export function ContractSection({ customerId }) {
  const { t } = useTranslation('customers');
  const contractsQuery = useContracts(customerId);
  const { data: insights } = useCustomerInsights(customerId);
  const areHoursComplete = useAreInsightsComplete();
  const canEdit = isManager(useCurrentMember());
  const today = useToday();
  const [sheet, setSheet] = useState(null);
  const contracts = excludeRefused(contractsQuery.data ?? []);
  const contractInForce = findContractInForce(contracts, today);
  const hasOverlap = contracts.some((contract) => getRowStatus(contract) === 'overlapped');

  function getRowStatus(contract) {
    if (contract.isRefused) return null;
    const status = getContractStatus(contract, today);
    return status === 'active' && contract !== contractInForce ? 'overlapped' : status;
  }

  function renderContract(contract) {
    return (
      <ContractRow
        key={contract.id}
        contract={contract}
        status={getRowStatus(contract)}
        usedHours={areHoursComplete ? insights?.hoursByContractId.get(contract.id) : undefined}
        hasPrecedence={hasOverlap && contract === contractInForce}
        onEdit={canEdit ? () => setSheet({ contract }) : undefined}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('contract.title')}
        actionLabel={t('contract.add')}
        onAction={canEdit ? () => setSheet({}) : undefined}
      />
      <SectionRows
        query={contractsQuery}
        resource="contracts"
        emptyIcon={faFileContract}
        emptyMessage={t(canEdit ? 'contract.empty' : 'contract.emptyReadOnly')}
        renderRow={renderContract}
      />
      {sheet && <ContractSheet customerId={customerId} contract={sheet.contract} onDismiss={() => setSheet(null)} />}
    </>
  );
}
