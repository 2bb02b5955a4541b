import { listOfferedActions, recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../../dev/testing/serverFixture';
import { queueUncheckedValues } from '../../../dev/testing/workSteps';
import { createContact } from '../contactRepository';

let customer;
const fixture = setUpServerFixture(async ({ office }) => {
  customer = await office.api.createCustomer();
});

it('delivers a contact that was queued with an incomplete email address once that is corrected', async () => {
  const phone = await fixture.openPhone({ isOnline: false });
  await createContact(phone.workspace, customer.id, { name: 'Ana' });
  await queueUncheckedValues(phone, { email: 'ana@harbor' });
  await phone.setOnline(true);
  expect(await listOfferedActions(phone)).toEqual(['correct']);

  await recoverFirstFailure(phone, 'correct', { values: { email: 'ana@harbor.example' } });

  expect(await fixture.office.api.listRecords('contacts')).toMatchObject([
    { name: 'Ana', email: 'ana@harbor.example' },
  ]);
});
