import { listSummaryPhotoKeys } from '@waydesk/domain';

/** @param {string[]} excludedIds comment ids and photo keys */
export function applyExclusions(comments, excludedIds) {
  return comments
    .filter(({ id }) => !excludedIds.includes(id))
    .map((comment) => ({ ...comment, photoKeys: comment.photoKeys.filter((key) => !excludedIds.includes(key)) }));
}

/**
 * Finds what an earlier signature left out, so that a comment that was made public by mistake does not come back
 * unnoticed when the ticket is signed again.
 * @param {object[]} comments the ticket's public comments
 * @param {object} [signature] the ticket's latest
 * @returns {string[]} comment ids and photo keys
 */
export function listEarlierExclusions(comments, signature) {
  // Release 1.0 could leave no comment out, and included no photo.
  if (!signature?.workSummary.version) return [];
  const signedCommentKeys = new Set(signature.workSummary.comments.map(getCommentKey));
  const signedPhotoKeys = new Set(listSummaryPhotoKeys(signature.workSummary));
  return comments
    .filter(({ createdAt }) => createdAt < signature.signedAt)
    .flatMap((comment) =>
      signedCommentKeys.has(getCommentKey(comment))
        ? comment.photoKeys.filter((key) => !signedPhotoKeys.has(key))
        : [comment.id],
    );
}

// A summary holds no record ids.
function getCommentKey({ createdAt, body }) {
  return `${createdAt} ${body}`;
}
