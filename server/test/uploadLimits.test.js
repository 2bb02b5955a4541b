import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { countStatuses, runConcurrently } from './support/concurrency.js';
import { buildImage } from './support/factories.js';
import { sendAtRate, startUpload } from './support/partialUpload.js';
import { createTeam, setUpTestServer, startLimitedInstance } from './support/testServer.js';

const MEGABYTE = 1024 * 1024;

const server = setUpTestServer();
let technician;
let otherTechnician;
let photo;

beforeAll(async () => {
  ({ technician } = await createTeam(server));
  ({ technician: otherTechnician } = await createTeam(server));
  photo = await buildImage().jpeg().toBuffer();
});

function uploadPhoto(member) {
  return member.upload(randomUUID(), photo);
}

/** Starts one upload more than `limits` admit, and resolves once that one has been refused. */
async function fillUploadLimit(limits) {
  const instance = await startLimitedInstance(server, { uploads: limits });
  const member = instance.connect(technician);
  const uploads = await runConcurrently(3, () => startUpload(member, Buffer.alloc(4 * MEGABYTE)));
  const abortUploads = () => uploads.forEach(({ request }) => request.destroy());
  onTestFinished(abortUploads);
  await Promise.race(uploads.map(({ outcome }) => outcome));
  return { member, otherMember: instance.connect(otherTechnician), abortUploads };
}

describe("while stalled uploads fill a desk's limit", () => {
  const limits = { deskBytes: 9 * MEGABYTE };

  it('its next upload gets 429 with Retry-After', async () => {
    const { member } = await fillUploadLimit(limits);

    expect(await uploadPhoto(member)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '5' },
      body: { code: 'desk_busy' },
    });
  });

  it("another desk's upload is stored", async () => {
    const { otherMember } = await fillUploadLimit(limits);

    expect((await uploadPhoto(otherMember)).status).toBe(201);
  });

  it('closing their connections frees it', async () => {
    const { member, abortUploads } = await fillUploadLimit(limits);

    abortUploads();

    await expect.poll(async () => (await uploadPhoto(member)).status).toBe(201);
  });
});

it("answers 503 with Retry-After while uploads fill the instance's limit", async () => {
  const { otherMember } = await fillUploadLimit({ totalBytes: 9 * MEGABYTE });

  expect(await uploadPhoto(otherMember)).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    body: { code: 'server_busy' },
  });
});

it('stores 20 photos that one desk uploads at once', async () => {
  expect(countStatuses(await runConcurrently(20, () => uploadPhoto(technician)))).toEqual({ 201: 20 });
});

it("stores a photo of the app's size while no large image can be processed", async () => {
  const instance = await startLimitedInstance(server, { largeImages: { maxWaitingCount: 0 } });
  const member = instance.connect(technician);
  const upload = async (width) => member.upload(randomUUID(), await buildImage({ width }).jpeg().toBuffer());

  expect([(await upload(2049)).status, (await upload(2048)).status]).toEqual([429, 201]);
});

describe('a slow upload', () => {
  const transfers = { checkIntervalMs: 1000, minBytesPerInterval: 50 };

  async function uploadAtRate(bytesPerSecond) {
    const instance = await startLimitedInstance(server, { transfers });
    const file = Buffer.concat([photo, Buffer.alloc(4000)]);
    const upload = await startUpload(instance.connect(technician), file);
    return sendAtRate(upload, bytesPerSecond);
  }

  it('finishes if it keeps the minimum rate over several intervals', async () => {
    expect(await uploadAtRate(2000)).toEqual({ status: 201 });
  });

  it.each([
    ['stalls', 0],
    ['stays below the minimum rate', 10],
  ])('is dropped if it %s', async (description, bytesPerSecond) => {
    expect((await uploadAtRate(bytesPerSecond)).errorCode).toMatch(/ECONNRESET|EPIPE/);
  });
});
