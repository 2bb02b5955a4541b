import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { memo } from 'react';
import { IconLabel } from '@components/atoms/IconLabel';
import { Touchable } from '@components/atoms/Touchable';
import { SyncMark } from '@components/molecules/StatusChips';
import { ROW_PADDING } from '@components/organisms/schedule/axisStyles';
import { MemberHeading } from '@components/organisms/schedule/MemberHeading';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';
import { Agenda } from './Agenda';
import { describeRow } from './describeRow';
import { PressableTimeline } from './PressableTimeline';
import { useMemberActions } from './useMemberActions';

/**
 * With large text, the timeline gives way to a list.
 * @param {{ row: import('@calculations/teamBoard').BoardRow, board: object, onOpenAgenda: (memberId: string) => void }} props
 *   `board` has what all rows share, the `t` of its namespace included
 */
export const MemberRow = memo(function MemberRow({ row, board, onOpenAgenda }) {
  const { t } = board;
  const formatters = useFormatters();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const actions = useMemberActions(row.member, board);
  const { summary, chip, unseenText, syncState } = describeRow(row, board, { t, ...formatters });
  const name = row.member.displayName;
  const labelParts = [name, chip?.label, summary, unseenText, syncState && t(`syncState.${syncState}`)];

  return (
    <>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={actions.openMemberVisits}
        style={styles.heading}
      >
        <MemberHeading name={name} summary={summary} chip={chip}>
          {unseenText && (
            <IconLabel
              icon={faEyeSlash}
              label={unseenText}
              color="violet"
              weight="medium"
              numberOfLines={isTextLarge ? 4 : 2}
            />
          )}
          {syncState && <SyncMark syncState={syncState} />}
        </MemberHeading>
      </Touchable>
      {isTextLarge ? (
        <Agenda row={row} board={board} onOpenVisit={actions.openVisit} onSchedule={actions.scheduleAt} />
      ) : (
        <PressableTimeline
          row={row}
          board={board}
          onOpenVisit={actions.openVisit}
          onSchedule={actions.scheduleAt}
          onOpenAgenda={() => onOpenAgenda(row.id)}
        />
      )}
    </>
  );
});

function createStyles({ sizes, spacing }) {
  return { heading: { minHeight: sizes.touchTarget, paddingHorizontal: ROW_PADDING, paddingTop: spacing.sm } };
}
