import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { buildServiceReport } from '@formatters/reports/serviceReport';
import { readReportImages } from '@repositories/reportImageRepository';
import { getPaperSize } from '@waydesk/domain';
import { useRegionCode } from '../device/useRegionCode';
import { useFormatters } from '../formatting/useFormatters';
import { useWorkspaceCommand } from './useWorkspaceQuery';

/** Returns an async function that makes a signature's PDF report and opens the share sheet. */
export function useShareServiceReport() {
  const { language } = useTranslation().i18n;
  const formatters = useFormatters();
  const paperSize = getPaperSize(useRegionCode());
  const { documentSharing } = useServices();
  const readImages = useWorkspaceCommand(readReportImages);

  return async function shareServiceReport(signature) {
    const report = buildServiceReport(signature, { language, formatters, images: await readImages(signature) });
    await documentSharing.sharePdf({ ...report, paperSize });
  };
}
