import { useTranslation } from 'react-i18next';
import { createWorkSummaryFormatters } from '@formatters/display/workSummaryFormatters';
import { useFormatters } from './useFormatters';

export function useWorkSummaryFormatters(workSummary) {
  const { t } = useTranslation('signOff');
  return createWorkSummaryFormatters({ t, formatters: useFormatters() }, workSummary);
}
