import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useTimeZoneRestart } from '@hooks/device/useTimeZoneRestart';
import { useDraftRecovery } from '@hooks/records/useDraftRecovery';
import { useReadAhead } from '@hooks/records/useReadAhead';
import { useStartupSnapshotUpdates } from '@hooks/records/useStartupSnapshot';
import { useSyncNotices } from '@hooks/sync/useSyncNotices';
import { CustomersScreen } from '@screens/App/Customers/CustomersScreen';
import { MoreScreen } from '@screens/App/More/MoreScreen';
import { TicketsScreen } from '@screens/App/Tickets/TicketsScreen';
import { VisitsScreen } from '@screens/App/Visits/VisitsScreen';
import { BottomTabBar } from './BottomTabBar';
import { NotificationHandler } from './NotificationHandler';

const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  const { t } = useTranslation();
  useDraftRecovery();
  useReadAhead();
  useStartupSnapshotUpdates();
  useSyncNotices();
  useTimeZoneRestart();

  return (
    <>
      <NotificationHandler />
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabBar {...props} />}>
        <Tabs.Screen
          name="Visits"
          getComponent={() => VisitsScreen}
          options={{ title: t('tabs.visits'), icon: faRoute }}
        />
        <Tabs.Screen
          name="Tickets"
          getComponent={() => TicketsScreen}
          options={{ title: t('tabs.tickets'), icon: faTicket }}
        />
        <Tabs.Screen
          name="Customers"
          getComponent={() => CustomersScreen}
          options={{ title: t('tabs.customers'), icon: faBuilding }}
        />
        <Tabs.Screen
          name="More"
          getComponent={() => MoreScreen}
          options={{ title: t('tabs.more'), icon: faEllipsis, hasUnsentBadge: true }}
        />
      </Tabs.Navigator>
    </>
  );
}
