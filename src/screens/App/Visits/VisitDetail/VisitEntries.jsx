import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { CommentCard } from '@components/organisms/comments/CommentCard';
import { CommentDraftCard } from '@components/organisms/comments/CommentDraftCard';
import { CostList } from '@components/organisms/entries/CostList';
import { CostSheet } from '@components/organisms/entries/CostSheet';
import { TimeEntryList } from '@components/organisms/entries/TimeEntryList';
import { TimeEntrySheet } from '@components/organisms/entries/TimeEntrySheet';
import { useComments } from '@hooks/records/useComments';

export function VisitEntries({ visitId }) {
  const { t } = useTranslation('visitDetail');
  const navigation = useNavigation();
  const { data: comments = [] } = useComments({ visitId });
  const [openSheet, setOpenSheet] = useState(null);

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="tonal"
          size="small"
          icon={faClock}
          label={t('entries.addTime')}
          onPress={() => setOpenSheet('time')}
        />
        <Button
          variant="tonal"
          size="small"
          icon={faReceipt}
          label={t('entries.addCost')}
          onPress={() => setOpenSheet('cost')}
        />
        <Button
          variant="tonal"
          size="small"
          icon={faComment}
          label={t('entries.addComment')}
          onPress={() => navigation.navigate('CommentComposer', { visitId })}
        />
      </ButtonRow>
      <TimeEntryList visitId={visitId} canAdd={false} />
      <CostList visitId={visitId} canAdd={false} />
      {comments.length > 0 && <SectionHeader title={t('entries.comments')} />}
      {comments.map((comment) => (
        <CommentCard key={comment.id} comment={comment} />
      ))}
      <CommentDraftCard parent={{ visitId }} />
      {openSheet === 'time' && <TimeEntrySheet visitId={visitId} onDismiss={closeSheet} />}
      {openSheet === 'cost' && <CostSheet visitId={visitId} onDismiss={closeSheet} />}
    </>
  );
}
