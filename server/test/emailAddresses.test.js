import { describe, expect, it } from 'vitest';
import { createDesk } from '../src/admin/desks.js';
import { addMember, removeMember } from '../src/admin/members.js';
import { createClient } from './support/client.js';
import { createRecord, postRecord } from './support/factories.js';
import { verifyCode } from './support/signIn.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function addTechnician(email) {
  const { desk } = await createTeam(server);
  const { member } = await addMember(server, desk.id, { email, name: 'Jo', role: 'technician' });
  return member;
}

/** Stores the address unchecked, as release 1.0 did. */
async function addEarlierTechnician(storedEmail) {
  const { technician, desk } = await createTeam(server);
  await server.pool.query('UPDATE users SET email = $1 WHERE id = $2', [storedEmail, technician.userId]);
  return { deskId: desk.id, userId: technician.userId };
}

async function signIn(email) {
  const mailCount = server.inbox.mails.length;
  await createClient(server).post('/auth/start', { email });
  await expect.poll(() => server.inbox.mails.length, { timeout: 20_000 }).toBe(mailCount + 1);
  const [code] = server.inbox.mails.pop().subject.match(/\d{6}/);
  return (await verifyCode(server, email, code)).body.user;
}

describe('a new account', () => {
  it.each([
    ['josé@example.com', 'josé@example.com'],
    ['info@XN--mller-kva.example', 'info@müller.example'],
    ['Jo <O’Brien@example.com>', "o'brien@example.com"],
  ])('added as %s signs in as %s', async (typedEmail, expectedEmail) => {
    const { userId } = await addTechnician(typedEmail);

    expect(await signIn(expectedEmail)).toMatchObject({ id: userId, email: expectedEmail });
  });

  it('is refused for a member without a top-level domain', async () => {
    await expect(addTechnician('a@b')).rejects.toThrow('Expected one email address');
  });

  it("is refused for a desk's owner without a top-level domain", async () => {
    const values = { name: 'Northside IT', currency: 'USD', ownerEmail: 'a@b', ownerName: 'Jo' };

    await expect(createDesk(server, values)).rejects.toThrow('Expected one email address');
  });
});

describe('an account of release 1.0', () => {
  it.each([
    ['root@localhost', 'Root@localhost'],
    ['jo@xn--bcher-kva.example', 'jo@bücher.example'],
    ['rene\u0301@example.com', 'rené@example.com'],
    ['d’arcy@example.com', "d'arcy@example.com"],
  ])('stored as %s signs in as %s', async (storedEmail, typedEmail) => {
    const { userId } = await addEarlierTechnician(storedEmail);

    expect((await signIn(typedEmail)).id).toBe(userId);
  });

  it('is chosen by its exact spelling when its mailbox has two', async () => {
    await addEarlierTechnician('al@bücher.example');
    const { userId } = await addEarlierTechnician('al@xn--bcher-kva.example');

    expect((await signIn('al@xn--bcher-kva.example')).id).toBe(userId);
  });

  it('can change its role, although its address breaks the rule', async () => {
    const { deskId, userId } = await addEarlierTechnician('jo@intranet');

    const { member } = await addMember(server, deskId, { email: 'jo@intranet', name: 'Jo', role: 'manager' });

    expect(member).toMatchObject({ userId, role: 'manager' });
  });

  it('can be removed, although its address breaks the rule', async () => {
    const { deskId } = await addEarlierTechnician('al@intranet');

    expect((await removeMember(server, deskId, 'Al@Intranet')).removedAt).not.toBeNull();
  });
});

describe("a contact's address", () => {
  async function postContact(email) {
    const { technician } = await createTeam(server);
    const customer = await createRecord(technician, 'customers');
    return postRecord(technician, 'contacts', { customerId: customer.id, email });
  }

  it('can have an international domain', async () => {
    expect((await postContact('info@müller.example')).status).toBe(201);
  });

  it.each(['a@b', 'Ana <ana@example.com>'])('is refused as %s', async (email) => {
    const { status, body } = await postContact(email);

    expect(status).toBe(400);
    expect(body.errors).toEqual([{ field: 'email', message: 'must be one email address with a top-level domain' }]);
  });
});
