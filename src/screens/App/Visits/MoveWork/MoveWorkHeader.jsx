import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChip } from '@components/molecules/FilterChip';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { Notice } from '@components/molecules/Notice';
import { OutlinedButton } from '@components/molecules/OutlinedButton';
import { useStyles } from '@hooks/layout/useStyles';
import { useFormatMemberName } from '@hooks/records/useMembers';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';
import { isVisitActive } from '@waydesk/domain';

const RANGE_NAMES = ['today', 'week', 'everything'];

/** The range, the visit that cannot move, and the colleague for all rows. `move` is the result of `useWorkMoveForm`. */
export function MoveWorkHeader({ work, move, hasItems, onChooseForAll }) {
  const { t } = useTranslation('dispatch');
  const styles = useStyles(createStyles);
  const formatMemberName = useFormatMemberName();
  const isDownloaded = useIsDownloaded(['visits', 'tickets']);
  const userIds = [...new Set(move.selectedItems.map(({ userId }) => userId))];
  const commonUserId = userIds.length === 1 ? userIds[0] : null;

  return (
    <View style={styles.header}>
      <View role="radiogroup" aria-label={t('move.range.label')} style={styles.chips}>
        {RANGE_NAMES.map((rangeName) => (
          <FilterChip
            key={rangeName}
            role="radio"
            label={t(`move.range.${rangeName}`)}
            isSelected={rangeName === move.rangeName}
            onPress={() => move.setRangeName(rangeName)}
          />
        ))}
      </View>
      {!isDownloaded && <IncompleteListNotice />}
      {work.visits.filter(isVisitActive).map(({ id, customerId }) => (
        <Notice
          key={id}
          type="neutral"
          icon={faLock}
          message={t('move.inProgress', { customer: work.customersById.get(customerId)?.name ?? t('words.customer') })}
        />
      ))}
      {hasItems && (
        <OutlinedButton
          label={t('move.allTo')}
          valueText={commonUserId ? formatMemberName(commonUserId) : undefined}
          placeholder={t(userIds.length > 1 ? 'move.chosenPerRow' : 'move.chooseColleague')}
          onPress={onChooseForAll}
        />
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    header: { gap: spacing.sm },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  };
}
