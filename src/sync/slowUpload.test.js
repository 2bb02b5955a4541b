import { addComment } from '@repositories/comments/commentRepository';
import { openPhoneWithTicket } from '../../dev/testing/openTestPhone';
import { writeOutboxImage } from '../../dev/testing/testImages';

/** Resolves to the abort signal of a 500 KB upload that has reported 100% and has no response yet. */
async function startBufferedUpload() {
  const { phone, ticket } = await openPhoneWithTicket();
  const photo = { ...(await writeOutboxImage(phone.workspace)), byteSize: 512_000 };
  const { arrival } = phone.network.holdNextRequest('POST /media');
  jest.useFakeTimers();
  await addComment(phone.workspace, { ticketId: ticket.id }, { body: 'The cable is crushed', photos: [photo] });
  const { signal, onUploadProgress } = await arrival;
  onUploadProgress({ progress: 1 });
  return signal;
}

afterEach(() => jest.useRealTimers());

it('waits 140 s for a 500 KB photo to leave the socket buffer', async () => {
  const signal = await startBufferedUpload();

  await jest.advanceTimersByTimeAsync(139_999);

  expect(signal.aborted).toBe(false);
});

it('aborts the upload of a 500 KB photo after 140 s without progress', async () => {
  const signal = await startBufferedUpload();

  await jest.advanceTimersByTimeAsync(140_000);

  expect(signal.aborted).toBe(true);
});
