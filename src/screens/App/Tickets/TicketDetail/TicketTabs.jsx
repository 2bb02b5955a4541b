import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useTranslation } from 'react-i18next';
import { SkeletonList } from '@components/molecules/SkeletonList';
import { TopTabBar } from '@components/organisms/TopTabBar';
import { useComments } from '@hooks/useComments';
import { CommentsTab } from './CommentsTab';
import { OverviewTab } from './OverviewTab';
import { TimeAndCostsTab } from './TimeAndCostsTab';

const Tabs = createMaterialTopTabNavigator();

export function TicketTabs({ ticket, customer }) {
  const { t } = useTranslation('tickets');
  const commentsQuery = useComments({ ticketId: ticket.id });
  const commentCount = commentsQuery.data?.length ?? 0;
  const commentsTitle =
    commentCount > 0 ? t('detail.commentsWithCount', { number: commentCount }) : t('detail.comments');

  // With backBehavior "none", Back leaves the ticket from every tab.
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={(props) => <TopTabBar {...props} />}
      screenOptions={{ lazy: true, lazyPlaceholder: () => <SkeletonList cardCount={2} /> }}
    >
      <Tabs.Screen name="TicketOverview" options={{ title: t('detail.overview') }}>
        {() => <OverviewTab ticket={ticket} customer={customer} />}
      </Tabs.Screen>
      <Tabs.Screen name="TicketComments" options={{ title: commentsTitle }}>
        {() => <CommentsTab ticket={ticket} commentsQuery={commentsQuery} />}
      </Tabs.Screen>
      <Tabs.Screen name="TicketTimeAndCosts" options={{ title: t('detail.timeAndCosts') }}>
        {() => <TimeAndCostsTab ticketId={ticket.id} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
