import { useTranslation } from 'react-i18next';
import { TopTabBar } from '@components/organisms/TopTabBar';
import { useComments } from '@hooks/records/useComments';
import { CommentsTab } from './CommentsTab';
import { OverviewTab } from './OverviewTab';
import { TimeAndCostsTab } from './TimeAndCostsTab';

/** @param {{ selectedTab: 'overview'|'comments'|'timeAndCosts' }} props */
export function TicketTabs({ ticket, customer, selectedTab, onSelectTab }) {
  const { t } = useTranslation('tickets');
  const commentsQuery = useComments({ ticketId: ticket.id });
  const commentCount = commentsQuery.data?.length ?? 0;
  const tabs = [
    { value: 'overview', label: t('detail.overview') },
    {
      value: 'comments',
      label: commentCount > 0 ? t('detail.commentsWithCount', { number: commentCount }) : t('detail.comments'),
    },
    { value: 'timeAndCosts', label: t('detail.timeAndCosts') },
  ];

  return (
    <>
      <TopTabBar tabs={tabs} value={selectedTab} onChange={onSelectTab} />
      {selectedTab === 'overview' && <OverviewTab ticket={ticket} customer={customer} />}
      {selectedTab === 'comments' && <CommentsTab ticket={ticket} commentsQuery={commentsQuery} />}
      {selectedTab === 'timeAndCosts' && <TimeAndCostsTab ticketId={ticket.id} />}
    </>
  );
}
