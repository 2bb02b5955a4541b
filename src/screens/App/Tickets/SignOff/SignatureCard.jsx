import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useWorkSummaryFormatters } from '@hooks/formatting/useWorkSummaryFormatters';
import { SignatureImage } from './SignatureImage';
import { SignerRow } from './SignerRow';

export function SignatureCard({ signature, onOpenSummary }) {
  const { t } = useTranslation('signOff');
  const { workSummary } = signature;
  const { formatAmount, formatDuration } = useWorkSummaryFormatters(workSummary);
  const figures = [
    workSummary.tasks.length > 0 && t('signature.taskCount', { count: workSummary.tasks.length }),
    formatDuration(workSummary.totalMinutes),
    formatAmount(workSummary.costTotal),
  ];

  return (
    <RowGroup>
      <SignatureImage signature={signature} />
      <SignerRow signature={signature} numberOfLines={2} />
      <ListRow
        icon={faFileLines}
        title={t('signature.summary')}
        subtitle={figures.filter(Boolean).join(' · ')}
        onPress={onOpenSummary}
      />
    </RowGroup>
  );
}
