import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildContract, CUSTOMER, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { createContract, deleteContract, updateContract } from './contractRepository';

const VALUES = { type: 'managed', startDate: '2027-01-01', endDate: null, includedHours: 40, hourlyRate: '85.00' };
const CONTRACT = buildContract(VALUES);

function openPhone(member) {
  return openTestPhone({ records: { contracts: [CONTRACT] }, member, isOnline: false });
}

it.each([
  ['createContract', (workspace) => createContract(workspace, CUSTOMER.id, VALUES)],
  ['updateContract', (workspace) => updateContract(workspace, CONTRACT, { includedHours: 50 })],
  ['deleteContract', (workspace) => deleteContract(workspace, CONTRACT)],
])('%s rejects a technician', async (_name, runCommand) => {
  const { workspace } = await openPhone(TECHNICIAN);

  await expect(runCommand(workspace)).rejects.toMatchObject({ code: 'manager_required' });
});

describe('updateContract', () => {
  it('leaves out an hourlyRate that differs only in trailing zeros', async () => {
    const { workspace } = await openPhone(MANAGER);

    await updateContract(workspace, CONTRACT, { ...VALUES, includedHours: 50, hourlyRate: '85' });

    expect(Object.keys(workspace.queue.listOperations()[0].payload)).toEqual(['includedHours', 'updatedAt']);
  });

  it('rejects an endDate before a startDate that changed while the form was open', async () => {
    const { workspace } = await openPhone(MANAGER);
    await updateContract(workspace, CONTRACT, { startDate: '2027-06-01' });

    await expect(updateContract(workspace, CONTRACT, { ...VALUES, endDate: '2027-03-31' })).rejects.toMatchObject({
      code: 'invalid_time_order',
    });
  });
});
