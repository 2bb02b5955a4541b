import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { CommentCard } from '@components/organisms/comments/CommentCard';
import { CostList } from '@components/organisms/entries/CostList';
import { TimeEntryList } from '@components/organisms/entries/TimeEntryList';
import { useComments } from '@hooks/records/useComments';

export function VisitEntries({ visitId }) {
  const { t } = useTranslation('visitDetail');
  const { data: comments = [] } = useComments({ visitId });

  return (
    <>
      <CostList visitId={visitId} canAdd={false} />
      <TimeEntryList visitId={visitId} canAdd={false} />
      {comments.length > 0 && <SectionHeader title={t('entries.comments')} />}
      {comments.map((comment) => (
        <CommentCard key={comment.id} comment={comment} />
      ))}
    </>
  );
}
