import { useTranslation } from 'react-i18next';
import { excludeRefused } from '@calculations/refusedRecords';
import { Notice } from '@components/molecules/Notice';
import { useContracts } from '@hooks/records/useContracts';
import { findOverlappingContracts } from '@waydesk/domain';
import { useContractText } from '../useContractText';

/** Names the customer's other contracts that share a day with the term being entered, or nothing. */
export function ContractOverlapNotice({ customerId, contractId, startDate, endDate }) {
  const { t } = useTranslation('customers');
  const { formatContractTerm, formatContractTitle } = useContractText();
  const { data: contracts = [] } = useContracts(customerId);
  const term = { id: contractId, startDate, endDate };
  const overlappingContracts = findOverlappingContracts(excludeRefused(contracts), term);
  if (overlappingContracts.length === 0) return null;

  const lines = overlappingContracts.map(
    (contract) => `${formatContractTitle(contract)} (${formatContractTerm(contract)})`,
  );
  return (
    <Notice
      type="warning"
      title={t('contract.overlap', { count: overlappingContracts.length })}
      message={[...lines, t('contract.overlapRule')].join('\n')}
    />
  );
}
