import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSummaryContent } from '@waydesk/domain';
import { useFormatters } from './useFormatters';

/** The texts of a work summary, as its report prints them. */
export function useSummaryContent(workSummary) {
  const { language } = useTranslation().i18n;
  const formatters = useFormatters();
  return useMemo(() => buildSummaryContent(workSummary, { language, formatters }), [workSummary, language, formatters]);
}
