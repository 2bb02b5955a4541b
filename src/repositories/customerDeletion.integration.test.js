import { readFailureCard } from '../../dev/testing/failureTexts';
import { listOfferedActions, recoverFirstFailure } from '../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../dev/testing/serverFixture';
import { deleteCustomer } from './customerRepository';

const fixture = setUpServerFixture();

describe("a technician's offline deletion of a customer that is given a contract meanwhile", () => {
  async function provokeRefusal() {
    const { api } = fixture.office;
    const customer = await api.createCustomer();
    const phone = await fixture.openPhone({ isOnline: false });
    await deleteCustomer(phone.workspace, customer.id);
    const contract = await api.createContract({ customerId: customer.id });
    await phone.setOnline(true);
    return { phone, contract };
  }

  it('gets a card that names the contract as the cause', async () => {
    const { phone } = await provokeRefusal();

    expect((await readFailureCard(phone)).message).toBe(
      'This customer has a contract or a maintenance plan, so only a manager can delete it. There is nothing that can be sent.',
    );
  });

  it('can be sent again once a manager has deleted the contract', async () => {
    const { phone, contract } = await provokeRefusal();
    await fixture.office.api.deleteRecord('contracts', contract.id);
    await phone.syncNow();
    expect(await listOfferedActions(phone)).toEqual(['retry']);

    await recoverFirstFailure(phone, 'retry');

    expect(await fixture.office.api.listRecords('customers')).toEqual([]);
  });
});
