import { View } from 'react-native';
import { useSummaryContent } from '@hooks/formatting/useSummaryContent';
import { SummaryNote } from './SummaryNote';
import { SummaryRow } from './SummaryRow';
import { buildSummaryRows } from './summaryRows';

/** A whole summary inside a view that scrolls already. */
export function WorkSummaryCard({ workSummary, onOpenPhoto }) {
  const rows = buildSummaryRows(useSummaryContent(workSummary));

  return (
    <View>
      {rows.map((row, index) => (
        <SummaryRow
          key={row.id}
          row={row}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          renderNote={({ note }) => <SummaryNote note={note} onOpenPhoto={onOpenPhoto} />}
        />
      ))}
    </View>
  );
}
