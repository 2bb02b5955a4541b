import { createRecord, updateRecord } from '@repositories/recordCommands';
import { discardOperation } from '@repositories/recovery/recoveryRepository';
import { createSite } from '@repositories/siteRepository';
import { omitFields } from '@waydesk/domain';
import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildVisit, CUSTOMER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { findFirstFailure } from '../../dev/testing/recoverySteps';

async function queueSiteAndVisit(siteFailure) {
  const phone = await openTestPhone({ isOnline: false, records: { customers: [CUSTOMER] } });
  phone.network.failRequests('POST /sites', { ...siteFailure, count: 1 });
  const siteId = await createSite(phone.workspace, CUSTOMER.id, { name: 'Warehouse', address: '4 Dock Lane' });
  await createRecord(phone.workspace, 'visits', {
    customerId: CUSTOMER.id,
    technicianId: TECHNICIAN.id,
    siteId,
    address: '4 Dock Lane',
    plannedStart: '2027-01-12T10:00:00.000Z',
    plannedEnd: '2027-01-12T11:00:00.000Z',
  });
  return { phone, siteId };
}

it('sends a visit after the creation of its site, which is retried', async () => {
  const { phone, siteId } = await queueSiteAndVisit({ status: 500 });

  await phone.setOnline(true);
  await phone.syncNow();

  expect(phone.backend.listRecords('visits')).toMatchObject([{ siteId }]);
});

it('delivers a visit with its address when its site is refused and discarded', async () => {
  const { phone } = await queueSiteAndVisit({ status: 400, code: 'validation_failed' });
  await phone.setOnline(true);

  await discardOperation(phone.workspace, findFirstFailure(phone).id);

  expect(phone.backend.listRecords('visits')).toMatchObject([{ siteId: null, address: '4 Dock Lane' }]);
});

it('delivers a new address of a visit that release 1.0 cached without a siteId', async () => {
  const visit = omitFields(buildVisit(), ['siteId']);
  const phone = await openTestPhone({ records: { visits: [visit] } });

  await updateRecord(phone.workspace, 'visits', visit, { address: '9 Hill Street' });
  await phone.waitUntilIdle();

  expect(phone.backend.listRecords('visits')).toMatchObject([{ address: '9 Hill Street' }]);
});
