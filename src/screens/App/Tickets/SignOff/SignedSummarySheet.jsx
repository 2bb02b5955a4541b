import { useTranslation } from 'react-i18next';
import { RowGroup } from '@components/molecules/RowGroup';
import { BottomSheet } from '@components/organisms/overlays/BottomSheet';
import { ShareReportButton } from './ShareReportButton';
import { SignatureImage } from './SignatureImage';
import { SignerRow } from './SignerRow';
import { WorkSummaryCard } from './WorkSummaryCard';

export function SignedSummarySheet({ signature, onDismiss }) {
  const { t } = useTranslation('signOff');

  return (
    <BottomSheet
      title={t('signature.summary')}
      onDismiss={onDismiss}
      footer={<ShareReportButton signature={signature} />}
    >
      <WorkSummaryCard workSummary={signature.workSummary} />
      <RowGroup>
        <SignatureImage signature={signature} />
        <SignerRow signature={signature} />
      </RowGroup>
    </BottomSheet>
  );
}
