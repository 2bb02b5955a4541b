import { randomUUID } from 'node:crypto';
import { decodeBase64 } from '../fakes/base64';
import { IMAGE_BASE64 } from '../testing/testImages';

export function describeAccountContract(target) {
  describe('sign-in', () => {
    it('answers 202 for an email without an account', async () => {
      const response = await target.post('/auth/start', { email: 'nobody@example.com' });

      expect(response).toMatchObject({ status: 202, data: { codeLength: 6 } });
    });

    it('accepts a code once', async () => {
      const { email } = target.technician;
      const code = await target.requestSignInCode(email);

      const first = await target.post('/auth/verify', { email, code });
      const second = await target.post('/auth/verify', { email, code });

      expect(first.data.user).toEqual({ id: target.technician.id, email, displayName: 'Sam Okoro' });
      expect(second).toMatchObject({ status: 401, data: { code: 'invalid_code', reason: 'expired' } });
    });

    it('returns 401 for an unknown session token', async () => {
      const client = target.createClient({ user: {}, sessionToken: 'unknown' });

      expect(await client.send('GET', '/me')).toMatchObject({ status: 401, data: { code: 'unauthenticated' } });
    });

    it('repeats a refresh whose response was lost', async () => {
      const { user, refreshToken } = await target.signIn(target.technician);
      await target.post('/auth/refresh', { refreshToken });

      const { data: tokens } = await target.post('/auth/refresh', { refreshToken });

      expect((await target.createClient({ user, ...tokens }).send('GET', '/me')).status).toBe(200);
    });

    it('revokes the refresh token on sign-out', async () => {
      const signInResult = await target.signIn(target.technician);

      await target.createClient(signInResult).send('POST', '/auth/sign-out');

      const response = await target.post('/auth/refresh', { refreshToken: signInResult.refreshToken });
      expect(response).toMatchObject({ status: 401, data: { code: 'unauthenticated', reason: 'revoked' } });
    });
  });

  describe('desks', () => {
    it('links a desk by its identifier, ignoring case and spaces', async () => {
      const deskIdentifier = ` ${target.desk.identifier.toUpperCase()} `;

      await target.manager.send('POST', '/desks/verify', { deskIdentifier });

      const { data } = await target.manager.send('GET', '/me');
      expect(data.desk).toMatchObject({ id: target.desk.id, name: 'Northside IT', currency: 'USD', role: 'manager' });
    });

    it('reports no desk after the link is deleted', async () => {
      await target.technician.sendToDesk('DELETE', 'link');

      expect((await target.technician.send('GET', '/me')).data.desk).toBeNull();
    });

    it('returns 404 for an unknown identifier', async () => {
      const response = await target.manager.send('POST', '/desks/verify', { deskIdentifier: 'unknown' });

      expect(response).toMatchObject({ status: 404, data: { code: 'desk_not_found' } });
    });

    it('returns 404 for the records of another desk', async () => {
      const response = await target.manager.send('GET', `/desks/${randomUUID()}/tickets`);

      expect(response).toMatchObject({ status: 404, data: { code: 'desk_not_found' } });
    });

    it('returns 403 to a removed member', async () => {
      const response = await target.removedMember.sendToDesk('GET', 'change-cursors');

      expect(response).toMatchObject({ status: 403, data: { code: 'membership_removed' } });
    });
  });

  describe('media', () => {
    it('answers a repeated upload with the same key', async () => {
      const key = randomUUID();
      await target.technician.uploadFile(decodeBase64(IMAGE_BASE64), key);

      const response = await target.technician.uploadFile(decodeBase64(IMAGE_BASE64), key);

      expect(response).toMatchObject({ status: 201, data: { key } });
    });

    it('serves an uploaded PNG to another member', async () => {
      const { key } = (await target.technician.uploadFile(decodeBase64(IMAGE_BASE64))).data;

      const { data } = await target.manager.send('GET', `/media/${key}`, undefined, { responseType: 'arraybuffer' });

      expect(Buffer.from(data).toString('latin1', 1, 4)).toBe('PNG');
    });

    it('returns 415 for a file that is not an image', async () => {
      const response = await target.technician.uploadFile('plain text');

      expect(response).toMatchObject({ status: 415, data: { code: 'unsupported_image' } });
    });

    it('refuses a comment whose photo is not uploaded', async () => {
      const ticket = await target.technician.createTicket();

      const creation = target.technician.createComment({ ticketId: ticket.id, photoKeys: [randomUUID()] });

      await expect(creation).rejects.toMatchObject({ status: 422, code: 'reference_not_found', field: 'photoKeys' });
    });
  });
}
