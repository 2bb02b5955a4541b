import { setUpServerFixture } from '../../dev/testing/serverFixture';

const fixture = setUpServerFixture(({ office }) => office.api.createCustomer());

async function readAccess({ session, workspace }) {
  const customers = await workspace.records.listRecords('customers');
  return { lockReason: session.getState().lockReason, customerCount: customers.length };
}

it('locks a phone and deletes its records after admin sign-out', async () => {
  const phone = await fixture.openPhone();
  await fixture.server.revokeSessions(fixture.technician.email);

  await phone.syncNow();

  expect(await readAccess(phone)).toEqual({ lockReason: 'revoked', customerCount: 0 });
});

it('locks a phone and keeps its records when its session has expired', async () => {
  const phone = await fixture.openPhone();
  await fixture.server.expireSessions(fixture.technician.email);

  await phone.syncNow();

  expect(await readAccess(phone)).toEqual({ lockReason: 'expired', customerCount: 1 });
});

it('locks a signed-out phone whose session is in a backup that is then restored', async () => {
  const phone = await fixture.openPhone({ member: fixture.office, isOnline: false });
  const backup = await fixture.server.createBackup();
  await fixture.server.revokeSessions(fixture.office.email);
  await fixture.server.restoreBackup(backup);

  await phone.setOnline(true);

  expect(await readAccess(phone)).toEqual({ lockReason: 'revoked', customerCount: 0 });
});

it("lets an address's owner in after a stranger has sent 20 wrong codes", async () => {
  const { email } = fixture.technician;
  const phone = await fixture.openPhone();
  const { commands } = phone.session;
  await commands.signOut();
  for (let guessCount = 0; guessCount < 20; guessCount += 1) {
    await expect(commands.verifySignInCode({ email, code: '000000' })).rejects.toMatchObject({ code: 'invalid_code' });
  }
  const code = await fixture.server.mailReceiver.captureSignInCode(email, () => commands.requestSignInCode(email));

  await commands.verifySignInCode({ email, code });

  expect([code.length, phone.session.getState().status]).toEqual([20, 'ready']);
});
