import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/molecules/ListRow';
import { SyncChip } from '@components/molecules/StatusChips';
import { useFormatters } from '@hooks/formatting/useFormatters';

export function SignerRow({ signature, ...rowProps }) {
  const { t } = useTranslation('signOff');
  const { formatDateTime } = useFormatters();

  return (
    <ListRow
      icon={faSignature}
      title={signature.signerName}
      subtitle={t('signature.signedAt', { time: formatDateTime(signature.signedAt) })}
      status={<SyncChip syncState={signature.syncState} />}
      {...rowProps}
    />
  );
}
