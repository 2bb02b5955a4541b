import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { SkeletonList } from '@components/molecules/SkeletonList';
import { CommentCard } from '@components/organisms/comments/CommentCard';
import { CommentDraftCard } from '@components/organisms/comments/CommentDraftCard';
import { List } from '@components/organisms/List';
import { PendingDownload } from '@components/organisms/PendingDownload';
import { QueryState } from '@components/organisms/QueryState';
import { FailedChanges } from '@components/organisms/sync/FailedChanges';
import { useStyles } from '@hooks/layout/useStyles';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useFailedChanges } from '@hooks/sync/useOperationQueue';
import { useIsDownloaded, useSyncNow } from '@hooks/sync/useSyncStatus';

export function CommentsTab({ ticket, commentsQuery }) {
  return (
    <QueryState query={commentsQuery}>{(comments) => <CommentThread ticket={ticket} comments={comments} />}</QueryState>
  );
}

/** Oldest first, opened at the newest. It scrolls to a new comment only if the user wrote it. */
function CommentThread({ ticket, comments }) {
  const { t } = useTranslation('comments');
  const styles = useStyles(createStyles);
  const { userId } = useCurrentMember();
  const isDownloaded = useIsDownloaded(['comments']);
  const syncNow = useSyncNow();
  const listRef = useRef(null);
  const latestOwnCommentId = comments.findLast(({ authorId }) => authorId === userId)?.id;
  const isFocused = useIsFocused();
  const [listKey, setListKey] = useState(latestOwnCommentId);

  // A new key opens the list at its end again. It waits for focus, since a list under the composer has no layout.
  if (isFocused && listKey !== latestOwnCommentId) {
    setListKey(latestOwnCommentId);
  }
  if (comments.length === 0 && !isDownloaded) {
    return (
      <PendingDownload hasMargin>
        <SkeletonList cardCount={2} />
      </PendingDownload>
    );
  }
  return (
    <>
      <List
        key={listKey}
        ref={listRef}
        data={comments}
        renderItem={renderComment}
        onLoad={() => listRef.current?.scrollToEnd({ animated: false })}
        onRefresh={syncNow}
        emptyState={
          <EmptyState
            icon={faComment}
            title={t('thread.emptyTitle')}
            message={t(ticket.status === 'closed' ? 'thread.closedMessage' : 'thread.emptyMessage')}
          />
        }
      />
      <CommentDraftCard parent={{ ticketId: ticket.id }} style={styles.draft} />
    </>
  );
}

function renderComment({ item }) {
  return item.isRefused ? <RefusedComment comment={item} /> : <CommentCard comment={item} />;
}

/** A comment that only waits behind another refused change has no card of its own. */
function RefusedComment({ comment }) {
  const scope = { commentId: comment.id };
  return useFailedChanges(scope).length > 0 ? <FailedChanges scope={scope} /> : <CommentCard comment={comment} />;
}

function createStyles({ spacing }) {
  return { draft: { marginHorizontal: spacing.lg, marginVertical: spacing.sm } };
}
