import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { GoBackState } from '@components/molecules/GoBackState';
import { List } from '@components/organisms/List';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useStyles } from '@hooks/layout/useStyles';
import { useFormatMemberName } from '@hooks/records/useMembers';
import { useSyncNow, useSyncStatus } from '@hooks/sync/useSyncStatus';
import { isVisitRemoval } from '@waydesk/domain';
import { NotificationCard } from './NotificationCard';
import { useShownNotifications } from './useShownNotifications';

export function DayChangesScreen({ navigation }) {
  const { t } = useTranslation('changes');
  const query = useShownNotifications();
  const syncNow = useSyncNow();
  const formatMemberName = useFormatMemberName();
  const { openTicket, openVisit } = useRecordNavigation();

  function renderCard({ item: notification }) {
    const { visitId, ticketId } = notification;
    const openRecord = () => (visitId ? openVisit(visitId) : openTicket(ticketId));
    return (
      <NotificationCard
        notification={notification}
        formatMemberName={formatMemberName}
        onPress={isVisitRemoval(notification) ? undefined : openRecord}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={query.data?.length > 0 && <Button label={t('done')} onPress={navigation.goBack} />}
    >
      <QueryState query={query}>
        {(notifications) => (
          <List
            data={notifications}
            renderItem={renderCard}
            onRefresh={syncNow}
            ListFooterComponent={SeenNote}
            emptyState={<GoBackState icon={faBell} title={t('empty.title')} message={t('empty.message')} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function SeenNote() {
  const { t } = useTranslation('changes');
  const styles = useStyles(createStyles);
  const { isOnline } = useSyncStatus();

  return (
    <Text variant="secondary" color="onSurfaceSubtle" style={styles.note}>
      {t(isOnline ? 'footer' : 'footerOffline')}
    </Text>
  );
}

function createStyles({ spacing }) {
  return { note: { marginTop: spacing.md, paddingHorizontal: 2 } };
}
