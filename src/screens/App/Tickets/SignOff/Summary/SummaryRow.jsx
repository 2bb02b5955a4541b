import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';
import { Letterhead } from './Letterhead';
import { SummaryLine } from './SummaryLine';

/** One of `buildSummaryRows`. Consecutive rows look like one card. `renderNote(row)` renders a comment. */
export function SummaryRow({ row, isFirst, isLast, renderNote }) {
  const styles = useStyles(createStyles);

  return (
    <View
      style={[
        styles.row,
        row.startsSection && styles.sectionStart,
        row.endsSection && styles.sectionEnd,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {row.type === 'note' ? renderNote(row) : <RowContent row={row} />}
    </View>
  );
}

function RowContent({ row }) {
  switch (row.type) {
    case 'letterhead':
      return <Letterhead {...row.letterhead} />;
    case 'ticket':
      return <TicketHeading content={row.content} />;
    case 'label':
      return <SectionLabel text={row.text} />;
    case 'task':
      return <DoneTask text={row.text} />;
    case 'total':
      return <SummaryLine label={row.label} value={row.value} weight="semibold" />;
    case 'line':
      return <SummaryLine label={row.label} detail={row.detail} value={row.value} variant="secondary" />;
    default:
      return (
        <Text variant="secondary" color="onSurfaceVariant">
          {row.text}
        </Text>
      );
  }
}

function TicketHeading({ content }) {
  const { labels, ticketTitle, ticketReference, customerName, sites, technicianName } = content;
  const lines = [`${ticketReference} · ${customerName}`, ...sites, `${labels.technician}: ${technicianName}`];

  return (
    <>
      <Text role="heading" variant="heading">
        {ticketTitle}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} variant="secondary" color="onSurfaceVariant">
          {line}
        </Text>
      ))}
    </>
  );
}

function SectionLabel({ text }) {
  const styles = useStyles(createStyles);

  return (
    <Text role="heading" variant="caption" weight="semibold" color="onSurfaceSubtle" style={styles.label}>
      {text}
    </Text>
  );
}

function DoneTask({ text }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);

  return (
    <View accessible aria-label={t('summary.doneTask', { text })} style={styles.task}>
      <Icon icon={faCircleCheck} size={16} color="green" style={styles.taskIcon} />
      <Text style={styles.taskText}>{text}</Text>
    </View>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    row: {
      gap: 2,
      paddingHorizontal: spacing.lg,
      paddingTop: 6,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    sectionStart: { paddingTop: spacing.md },
    sectionEnd: { paddingBottom: spacing.md, borderBottomWidth: 1 },
    firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    label: { textTransform: 'uppercase', letterSpacing: 0.4 },
    task: { flexDirection: 'row', gap: spacing.md },
    taskIcon: { marginTop: 3 },
    taskText: { flex: 1 },
  };
}
