import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createRecord, createTicket, postSignature, uploadImage, WORK_SUMMARY } from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function signWithMedia(member, { logoKey = null, photoKeys = [] }) {
  const workSummary = {
    ...WORK_SUMMARY,
    version: 2,
    letterhead: { phone: null, email: null, address: null, logoKey },
    comments: [{ authorName: 'Sam Okoro', body: 'New fan.', createdAt: '2027-01-11T09:00:00.000Z', photoKeys }],
  };
  const { body } = await postSignature(member, await createTicket(member, { status: 'in_progress' }), { workSummary });
  return body;
}

async function uploadCommentPhoto(member, { internal }) {
  const photoKey = await uploadImage(member);
  const { id: ticketId } = await createTicket(member);
  await createRecord(member, 'comments', { ticketId, internal, photoKeys: [photoKey] });
  return photoKey;
}

it("accepts a public comment's photo, and a logo that is not the current one", async () => {
  const { technician } = await createTeam(server);
  const logoKey = await uploadImage(technician);
  const photoKeys = [await uploadCommentPhoto(technician, { internal: false })];

  const signature = await signWithMedia(technician, { logoKey, photoKeys });

  expect(signature.workSummary).toMatchObject({ letterhead: { logoKey }, comments: [{ photoKeys }] });
});

it("refuses an internal comment's photo, also as the logo", async () => {
  const { technician } = await createTeam(server);
  const logoKey = await uploadCommentPhoto(technician, { internal: true });
  const photoKey = await uploadCommentPhoto(technician, { internal: true });

  const problem = await signWithMedia(technician, { logoKey, photoKeys: [photoKey] });

  expect(problem).toMatchObject({ code: 'reference_not_found', field: 'workSummary', mediaKeys: [logoKey, photoKey] });
});

it("refuses another desk's image as it does an unknown one", async () => {
  const [{ technician }, otherTeam] = [await createTeam(server), await createTeam(server)];
  const photoKeys = [await uploadImage(otherTeam.technician), randomUUID()];

  const problem = await signWithMedia(technician, { photoKeys });

  expect(problem).toMatchObject({ code: 'reference_not_found', mediaKeys: photoKeys });
});
