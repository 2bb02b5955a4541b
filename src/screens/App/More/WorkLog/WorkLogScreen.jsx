import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useAction } from '@hooks/actions/useAction';
import { useStyles } from '@hooks/layout/useStyles';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useExportWorkLog, useIsWorkLogComplete, useWorkLog } from '@hooks/records/useWorkLog';
import { isManager } from '@waydesk/domain';
import { CustomerFilter } from './CustomerFilter';
import { MemberFilter } from './MemberFilter';
import { PeriodPicker } from './PeriodPicker';
import { useWorkLogPeriod } from './useWorkLogPeriod';
import { WorkLogList } from './WorkLogList';

export function WorkLogScreen() {
  const { t } = useTranslation('workLog');
  const styles = useStyles(createStyles);
  const member = useCurrentMember();
  const period = useWorkLogPeriod();
  const [selectedUserId, setSelectedUserId] = useState(member.userId);
  const [customerId, setCustomerId] = useState(null);
  const clearCustomer = useCallback(() => setCustomerId(null), []);
  const userId = isManager(member) ? selectedUserId : member.userId;
  const filter = { firstDay: period.firstDay, lastDay: period.lastDay, userId, customerId };
  const workLogQuery = useWorkLog(filter);
  // During the download the button stays enabled, so that pressing it gives the reason for the refusal.
  const isEmpty = useIsWorkLogComplete() && workLogQuery.data?.items.length === 0;
  const exportAction = useAction(useExportWorkLog());

  return (
    <Screen
      title={t('work:title')}
      headerContent={<PeriodPicker period={period} />}
      footer={
        <Button
          icon={faFileExport}
          label={t('export')}
          isLoading={exportAction.isRunning}
          isDisabled={isEmpty}
          onPress={() => exportAction.runAction(filter)}
        />
      }
    >
      <View style={styles.filters}>
        {isManager(member) && <MemberFilter userId={userId} onChange={setSelectedUserId} />}
        <CustomerFilter customerId={customerId} onChange={setCustomerId} />
      </View>
      <QueryState query={workLogQuery}>
        {(workLog) => (
          <WorkLogList
            workLog={workLog}
            onShowMember={setSelectedUserId}
            onClearCustomer={clearCustomer}
            onShowDay={period.showDay}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function createStyles({ spacing }) {
  return {
    filters: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: 6,
    },
  };
}
