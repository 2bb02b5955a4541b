import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@components/molecules/RowGroup';
import { BottomSheet } from '@components/organisms/overlays/BottomSheet';
import { ShareReportButton } from './ShareReportButton';
import { SignatureImage } from './SignatureImage';
import { SignerRow } from './SignerRow';
import { WorkSummaryCard } from './Summary/WorkSummaryCard';

export function SignedSummarySheet({ signature, onDismiss }) {
  const { t } = useTranslation('signOff');
  const navigation = useNavigation();

  // The sheet would cover the viewer.
  function openPhoto(viewerParams) {
    onDismiss();
    navigation.navigate('PhotoViewer', viewerParams);
  }

  return (
    <BottomSheet
      title={t('signature.summary')}
      onDismiss={onDismiss}
      footer={<ShareReportButton signature={signature} />}
    >
      <WorkSummaryCard workSummary={signature.workSummary} onOpenPhoto={openPhoto} />
      <RowGroup>
        <SignatureImage signature={signature} />
        <SignerRow signature={signature} />
      </RowGroup>
    </BottomSheet>
  );
}
