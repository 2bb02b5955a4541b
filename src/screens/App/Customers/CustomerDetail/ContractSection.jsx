import { faFileContract } from '@fortawesome/free-solid-svg-icons/faFileContract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getContractStatus } from '@calculations/contractTerm';
import { Chip } from '@components/atoms/Chip';
import { ListRow } from '@components/molecules/ListRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SyncMark } from '@components/molecules/StatusChips';
import { SectionRows } from '@components/organisms/SectionRows';
import { useContracts } from '@hooks/useContracts';
import { useCurrentMember } from '@hooks/useMembers';
import { useToday } from '@hooks/useToday';
import { isManager } from '@waydesk/domain';
import { useContractText } from '../useContractText';
import { ContractSheet } from './ContractSheet';

const STATUS_TONES = { active: 'green', upcoming: 'blue', ended: 'gray' };

export function ContractSection({ customerId }) {
  const { t } = useTranslation('customers');
  const { formatContractRate, formatContractTerm, formatContractTitle } = useContractText();
  const contractsQuery = useContracts(customerId);
  const canEdit = isManager(useCurrentMember());
  const today = useToday();
  const [sheet, setSheet] = useState(null);

  function renderContract(contract) {
    const status = getContractStatus(contract, today);
    return (
      <ListRow
        key={contract.id}
        icon={faFileContract}
        label={formatContractTerm(contract)}
        title={formatContractTitle(contract)}
        subtitle={formatContractRate(contract)}
        status={<Chip label={t(`contract.status.${status}`)} tone={STATUS_TONES[status]} />}
        hasChevron={false}
        onPress={canEdit ? () => setSheet({ contract }) : undefined}
        accessibilityHint={canEdit ? t('contract.edit') : undefined}
      >
        <SyncMark syncState={contract.syncState} />
      </ListRow>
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
