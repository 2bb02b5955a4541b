import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useSummaryContent } from '@hooks/formatting/useSummaryContent';
import { SignatureImage } from './SignatureImage';
import { SignerRow } from './SignerRow';

export function SignatureCard({ signature, onOpenSummary }) {
  const { t } = useTranslation('signOff');
  const { totalsLine } = useSummaryContent(signature.workSummary);

  return (
    <RowGroup>
      <SignatureImage signature={signature} />
      <SignerRow signature={signature} numberOfLines={2} />
      <ListRow icon={faFileLines} title={t('signature.summary')} subtitle={totalsLine} onPress={onOpenSummary} />
    </RowGroup>
  );
}
