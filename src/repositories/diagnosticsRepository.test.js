import { openPhoneWithTicket } from '../../dev/testing/openTestPhone';
import { writeOutboxImage } from '../../dev/testing/testImages';
import { addComment } from './comments/commentRepository';
import { shareDiagnostics } from './diagnosticsRepository';

async function openPhoneWithRefusedComment() {
  const { phone, ticket } = await openPhoneWithTicket({ ticket: { title: 'Confidential title' } });
  const details = { fields: [{ field: 'body', value: 'Confidential body' }] };
  phone.network.failRequests('POST /comments', { status: 422, code: 'validation_failed', details });
  const photos = [await writeOutboxImage(phone.workspace)];
  await addComment(phone.workspace, { ticketId: ticket.id }, { body: 'Confidential body', photos });
  await phone.waitUntilIdle();
  return phone;
}

async function shareReportText(phone) {
  await shareDiagnostics(phone.workspace);
  return phone.services.documentSharing.sharedDocuments[0].content;
}

it('reports the versions, the permissions, the queue, storage and the log', async () => {
  const phone = await openPhoneWithRefusedComment();

  const refusal = { code: 'validation_failed', status: 422 };
  expect(JSON.parse(await shareReportText(phone))).toMatchObject({
    app: { version: '1.0.0', platform: 'android', osVersion: '36' },
    permissions: { location: { foreground: 'undetermined' }, camera: 'granted' },
    sync: { isOnline: true, incompleteResources: [], clockOffsetMs: 0 },
    queue: {
      operationCount: 1,
      failedCount: 1,
      fileBytes: 70,
      oldestOperations: [{ kind: 'create', resource: 'comments', lastError: refusal }],
    },
    storage: { availableBytes: 8_589_934_592, usage: { account: { keyCount: 1, characterCount: 1025 } } },
    log: [{ message: 'operation delivery failed', error: refusal }],
  });
});

it('has no token, email address or text of a record', async () => {
  const phone = await openPhoneWithRefusedComment();
  const { sessionToken, refreshToken } = await phone.services.tokenStorage.readTokens();

  const text = await shareReportText(phone);

  const privateTexts = [sessionToken, refreshToken, phone.workspace.user.email, 'Confidential', 'Harbor'];
  expect(privateTexts.filter((privateText) => text.includes(privateText))).toEqual([]);
});

it('is shared even if storage cannot be read', async () => {
  const { phone } = await openPhoneWithTicket();
  jest.spyOn(phone.services.keyValueStorage, 'getAllKeys').mockRejectedValue(new RangeError('row too big'));

  expect(JSON.parse(await shareReportText(phone)).storage).toMatchObject({ error: { name: 'RangeError' } });
});
