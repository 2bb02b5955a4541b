import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { buildImage, uploadImage } from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let technician;
let colleague;

beforeAll(async () => {
  ({ technician, colleague } = await createTeam(server));
});

async function uploadAndInspect(image, query = '') {
  const { body } = await technician.upload(randomUUID(), await image.toBuffer());
  const download = await colleague.get(`/media/${body.key}${query}`);
  return { ...(await sharp(download.body).metadata()), contentType: download.type };
}

it('turns a JPEG with EXIF orientation 6 upright, and removes its GPS tags', async () => {
  const image = buildImage({ width: 40, height: 20 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg();

  const { contentType, width, height, exif, orientation } = await uploadAndInspect(image);

  expect({ contentType, width, height, exif, orientation }).toEqual({
    contentType: 'image/jpeg',
    width: 20,
    height: 40,
  });
});

it('keeps a PNG a PNG, whatever its file name says', async () => {
  expect(await uploadAndInspect(buildImage().png())).toMatchObject({
    contentType: 'image/png',
    format: 'png',
    width: 40,
  });
});

it('serves a thumbnail of at most 480 px', async () => {
  expect(await uploadAndInspect(buildImage({ width: 1200, height: 600 }).jpeg(), '?size=thumbnail')).toMatchObject({
    width: 480,
    height: 240,
  });
});

it('keeps the first image when an id is uploaded again', async () => {
  const key = await uploadImage(technician);

  const repeat = await technician.upload(key, await buildImage().jpeg().toBuffer());

  expect([repeat.status, repeat.body]).toEqual([201, { key }]);
  expect((await technician.get(`/media/${key}`)).type).toBe('image/png');
});

it("refuses the id of another desk's image", async () => {
  const key = await uploadImage((await createTeam(server)).manager);

  expect((await technician.upload(key, await buildImage().jpeg().toBuffer())).body.code).toBe('duplicate_id');
});

it.each([
  ['text', async () => Buffer.from('not an image')],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a WebP', () => buildImage().webp().toBuffer()],
  ['a JPEG signature alone', async () => Buffer.from([0xff, 0xd8, 0xff])],
  ['a truncated JPEG', async () => (await buildImage({ width: 800, height: 800 }).jpeg().toBuffer()).subarray(0, 1500)],
])('returns 415 for %s', async (description, createFile) => {
  expect((await technician.upload(randomUUID(), await createFile())).body).toMatchObject({
    status: 415,
    code: 'unsupported_image',
  });
});

it('returns 413 for a file over 10 MB', async () => {
  const response = await technician.upload(randomUUID(), Buffer.alloc(10 * 1024 * 1024 + 1));

  expect(response.body).toMatchObject({ status: 413, code: 'image_too_large' });
});

it('returns 413 for an image over 50 megapixels, from its header alone', async () => {
  const file = await buildImage().jpeg().toBuffer();
  const frameHeaderIndex = file.indexOf(Buffer.from([0xff, 0xc0]));
  file.writeUInt16BE(7000, frameHeaderIndex + 5);
  file.writeUInt16BE(7200, frameHeaderIndex + 7);

  expect((await technician.upload(randomUUID(), file)).body).toMatchObject({ status: 413, code: 'image_too_large' });
});

/** Changes only the header of a small 16-bit PNG with transparency. */
async function buildPngHeader({ width, height, isInterlaced }) {
  const file = await buildImage().ensureAlpha().toColourspace('rgb16').png({ progressive: isInterlaced }).toBuffer();
  file.writeUInt32BE(width, 16);
  file.writeUInt32BE(height, 20);
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  return file;
}

it.each([
  ['is a million pixels wide', { width: 1_000_000, height: 50, isInterlaced: false }],
  ['is interlaced and decodes to 400 MB', { width: 8160, height: 6120, isInterlaced: true }],
])('returns 413 for a PNG that %s, from its header alone', async (description, header) => {
  const response = await technician.upload(randomUUID(), await buildPngHeader(header));

  expect(response.body).toMatchObject({ status: 413, code: 'image_too_large' });
});

it.each([
  ['missing', {}],
  ['a text field', { file: 'photo' }],
])('names file when it is %s', async (description, fields) => {
  const response = await technician.send('post', '/media', {
    fields: { deskId: technician.deskId, id: randomUUID(), ...fields },
  });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'file' }] });
});

it.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
  'returns 400 for a malformed %s body',
  async (type) => {
    expect((await technician.post('/media', '--x\r\nbroken', { 'Content-Type': type })).status).toBe(400);
  },
);

it('returns 404 for an unknown key', async () => {
  expect((await technician.get(`/media/${randomUUID()}`)).body).toMatchObject({
    code: 'record_not_found',
    resource: 'media',
  });
});

it("forbids caching, so that no image stays in a phone's HTTP cache after sign-out", async () => {
  const response = await technician.get(`/media/${await uploadImage(technician)}`);

  expect(response.headers['cache-control']).toBe('no-store');
});
