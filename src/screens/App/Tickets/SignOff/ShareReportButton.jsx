import { faFilePdf } from '@fortawesome/free-solid-svg-icons/faFilePdf';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { useAction } from '@hooks/actions/useAction';
import { useShareServiceReport } from '@hooks/records/useShareServiceReport';

export function ShareReportButton({ signature, ...buttonProps }) {
  const { t } = useTranslation('signOff');
  const shareServiceReport = useShareServiceReport();
  const sharing = useAction(() => shareServiceReport(signature));

  return (
    <Button
      icon={faFilePdf}
      label={t('report.share')}
      isLoading={sharing.isRunning}
      onPress={sharing.runAction}
      {...buttonProps}
    />
  );
}
