import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildCost, buildTicket } from '../../dev/testing/recordFactories';
import { deleteCost, updateCost } from './costRepository';

async function openPhoneWithCost(ticketFields) {
  const ticket = buildTicket(ticketFields);
  const cost = buildCost({ ticketId: ticket.id, quantity: '2', unitPrice: '12.50' });
  const phone = await openTestPhone({ records: { tickets: [ticket], costs: [cost] }, isOnline: false });
  return { workspace: phone.workspace, cost };
}

describe('updateCost', () => {
  it('leaves out amounts that differ only in trailing zeros', async () => {
    const { workspace, cost } = await openPhoneWithCost();

    await updateCost(workspace, cost, { description: 'Black toner', quantity: '2', unitPrice: '12.5' });

    expect(Object.keys(workspace.queue.listOperations()[0].payload)).toEqual(['description', 'updatedAt']);
  });

  it('sends a changed quantity without the unit price', async () => {
    const { workspace, cost } = await openPhoneWithCost();

    await updateCost(workspace, cost, { description: 'Toner', quantity: '3', unitPrice: '12.50' });

    expect(workspace.queue.listOperations()[0].payload).toEqual({ quantity: '3', updatedAt: expect.any(String) });
  });
});

describe('deleteCost', () => {
  it("rejects a closed ticket's cost", async () => {
    const { workspace, cost } = await openPhoneWithCost({ status: 'closed' });

    await expect(deleteCost(workspace, cost)).rejects.toMatchObject({ code: 'ticket_closed' });
  });
});
