import { useTranslation } from 'react-i18next';
import { Text } from '@components/atoms/Text';
import { BottomSheet } from '@components/organisms/overlays/BottomSheet';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { Agenda } from './Agenda';
import { useMemberActions } from './useMemberActions';

export function AgendaSheet({ row, board, onDismiss }) {
  const { t } = useTranslation('board');
  const { formatDayLabel } = useFormatters();
  const styles = useStyles(createStyles);
  const { openVisit, scheduleAt } = useMemberActions(row.member, board);

  function dismissBefore(action) {
    return (value) => {
      onDismiss();
      action(value);
    };
  }

  return (
    <BottomSheet title={row.member.displayName} onDismiss={onDismiss} isPadded={false}>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
        {formatDayLabel(board.dayMs)} ·{' '}
        {row.bookings.length === 0 ? t('row.noVisits') : t('counts.visits', { count: row.bookings.length })}
      </Text>
      <Agenda
        row={row}
        board={board}
        onOpenVisit={dismissBefore(openVisit)}
        onSchedule={scheduleAt && dismissBefore(scheduleAt)}
      />
      {!scheduleAt && !row.member.removedAt && (
        <Text variant="secondary" color="onSurfaceSubtle" style={styles.text}>
          {t('agenda.managerOnly')}
        </Text>
      )}
    </BottomSheet>
  );
}

function createStyles({ spacing }) {
  return { text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs } };
}
