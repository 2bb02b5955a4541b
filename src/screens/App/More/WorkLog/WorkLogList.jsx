import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@components/molecules/EmptyState';
import { Notice } from '@components/molecules/Notice';
import { WorkItemList } from '@components/organisms/entries/WorkItemList';
import { WorkItemRow } from '@components/organisms/entries/WorkItemRow';
import { RefusedWorkNotice } from '@components/organisms/sync/RefusedWorkNotice';
import { StaleDataNotice } from '@components/organisms/sync/StaleDataNotice';
import { useListRef } from '@hooks/layout/useListRef';
import { useStyles } from '@hooks/layout/useStyles';
import { useIsWorkLogComplete } from '@hooks/records/useWorkLog';
import { createWorkLogPredicate } from '@waydesk/domain';
import { FutureWorkNotice } from './FutureWorkNotice';
import { MemberTotals } from './MemberTotals';
import { WorkLogSummary } from './WorkLogSummary';

// A changed filter renders the screen with the previous `workLog` first.
export const WorkLogList = memo(function WorkLogList({ workLog, onClearCustomer, onShowDay, onShowMember }) {
  const { filter, items, futureItems } = workLog;
  const { t } = useTranslation('workLog');
  const styles = useStyles(createStyles);
  const isComplete = useIsWorkLogComplete();
  const listRef = useListRef(JSON.stringify(filter));
  const unsentCount = items.filter(({ syncState }) => syncState === 'pending').length;

  function renderWorkItem(item) {
    return (
      <WorkItemRow
        item={item}
        customerName={!filter.customerId && item.customer?.name}
        memberName={!filter.userId && item.member?.displayName}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {!isComplete && <Notice type="warning" icon={faCloudArrowDown} message={t('incomplete')} />}
      <StaleDataNotice />
      <RefusedWorkNotice isInTotals={createWorkLogPredicate(filter)} />
      <FutureWorkNotice futureItems={futureItems} onShowDay={onShowDay} />
      {items.length > 0 && <WorkLogSummary workLog={workLog} />}
      {items.length > 0 && !filter.userId && <MemberTotals items={items} onShowMember={onShowMember} />}
      {unsentCount > 0 && <Notice type="neutral" icon={faCloudArrowUp} message={t('unsent', { count: unsentCount })} />}
    </View>
  );

  return (
    <WorkItemList
      ref={listRef}
      items={items}
      renderWorkItem={renderWorkItem}
      header={header}
      contentStyle={styles.content}
      emptyState={
        isComplete && (
          <EmptyState
            icon={faClipboardList}
            title={t('emptyTitle')}
            message={t(filter.customerId ? 'emptyForCustomer' : 'emptyMessage')}
            actionLabel={t('showAllCustomers')}
            actionVariant="tonal"
            onAction={filter.customerId ? onClearCustomer : undefined}
          />
        )
      }
    />
  );
});

function createStyles({ spacing }) {
  return { header: { gap: spacing.md }, content: { paddingTop: 0 } };
}
