import { useTranslation } from 'react-i18next';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useCommentDraft } from '@hooks/records/useCommentDraft';
import { CommentComposer } from './CommentComposer';

export function CommentComposerScreen({ route }) {
  const { ticketId, visitId, isPublic = false, pickErrorCode = null } = route.params;
  const { t } = useTranslation('comments');
  const draftQuery = useCommentDraft({ ticketId, visitId });

  if (!draftQuery.data) {
    return (
      <Screen variant="close" title={t('composer.title')}>
        <QueryState query={draftQuery} />
      </Screen>
    );
  }
  return (
    <CommentComposer
      key={visitId ?? ticketId}
      storedDraft={draftQuery.data}
      isPublicByDefault={isPublic}
      pickErrorCode={pickErrorCode}
    />
  );
}
