import { randomUUID } from 'node:crypto';
import { addComment } from '@repositories/comments/commentRepository';
import { DESK, TECHNICIAN } from './recordFactories';
import { writeOutboxImage } from './testImages';

/** @returns {import('@sync/operation').Operation} */
export function buildOperation({ recordId = randomUUID(), payload, ...fields } = {}) {
  return {
    id: randomUUID(),
    sequence: 1,
    kind: 'update',
    resource: 'tickets',
    recordId,
    payload: { updatedAt: '2027-01-12T09:00:00.000Z', ...payload },
    references: {},
    files: [],
    userId: TECHNICIAN.id,
    deskId: DESK.id,
    queuedAt: '2027-01-12T09:00:00.000Z',
    attempts: 0,
    lastError: null,
    isFailed: false,
    uploadedKeys: [],
    ...fields,
  };
}

/** @returns {Promise<import('@sync/operation').QueuedFile[]>} the photos of the queued comment */
export async function addPhotoComment(workspace, ticket, photoCount = 1) {
  const photos = await Promise.all(Array.from({ length: photoCount }, () => writeOutboxImage(workspace)));
  await addComment(workspace, { ticketId: ticket.id }, { body: 'Replaced the fuser.', photos });
  return photos;
}
