import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faFileContract } from '@fortawesome/free-solid-svg-icons/faFileContract';
import { useTranslation } from 'react-i18next';
import { Chip } from '@components/atoms/Chip';
import { IconLabel } from '@components/atoms/IconLabel';
import { ListRow } from '@components/molecules/ListRow';
import { SyncMark } from '@components/molecules/StatusChips';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useContractText } from '../useContractText';

const STATUS_TONES = { active: 'green', overlapped: 'amber', upcoming: 'blue', ended: 'gray' };

/**
 * Without `onEdit` the row is read-only.
 * @param {object} props
 * @param {'active'|'overlapped'|'upcoming'|'ended'|null} props.status null for a contract that the server refused
 * @param {number} [props.usedHours]
 * @param {boolean} props.hasPrecedence it counts today, and another contract does not
 */
export function ContractRow({ contract, status, usedHours, hasPrecedence, onEdit }) {
  const { t } = useTranslation('customers');
  const { formatHours } = useFormatters();
  const { formatContractRate, formatContractTerm, formatContractTitle } = useContractText();
  const hasUsage = usedHours !== undefined && status !== 'upcoming';
  const details = [formatContractRate(contract), hasUsage && t('contract.used', { hours: formatHours(usedHours) })];

  return (
    <ListRow
      icon={faFileContract}
      label={formatContractTerm(contract)}
      title={formatContractTitle(contract)}
      subtitle={details.filter(Boolean).join(' · ')}
      status={status && <Chip label={t(`contract.status.${status}`)} tone={STATUS_TONES[status]} />}
      hasChevron={false}
      onPress={onEdit}
      accessibilityHint={onEdit && t('contract.edit')}
    >
      {hasPrecedence && (
        <IconLabel icon={faCircleCheck} label={t('contract.counts')} color="green" weight="medium" numberOfLines={2} />
      )}
      <SyncMark syncState={contract.syncState} />
    </ListRow>
  );
}
