import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@components/organisms/List';
import { useSummaryContent } from '@hooks/formatting/useSummaryContent';
import { SummaryRow } from './SummaryRow';
import { buildSummaryRows } from './summaryRows';

/**
 * A whole summary that fills its parent. Only the rows near the viewport, and their photos, are mounted.
 * Other props go to List.
 */
export function WorkSummaryList({ workSummary, renderNote, ...listProps }) {
  const { t } = useTranslation('signOff');
  const content = useSummaryContent(workSummary);
  const rows = useMemo(() => buildSummaryRows(content), [content]);

  return (
    <List
      aria-label={t('summary.title')}
      // A summary without photos has no control, and a keyboard must still be able to scroll it.
      tabIndex={0}
      data={rows}
      getItemType={getRowType}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => (
        <SummaryRow row={item} isFirst={index === 0} isLast={index === rows.length - 1} renderNote={renderNote} />
      )}
      {...listProps}
    />
  );
}

function getRowType({ type }) {
  return type;
}
