import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../server/directories.cjs';
import { formatDay, getLocalTime } from './demoTime.mjs';

const streets = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'dev/demo/demo-streets.json'), 'utf8'));

/** Creates a customer with its contacts and contracts, and returns the fields that a visit to it needs. */
export async function seedCustomer(managerApi, { street, houseNumber, contacts, contracts, ...fields }) {
  const { locality, lat, lng } = streets.find((entry) => entry.street === street);
  const createdAt = getLocalTime(-480, '09:00').toISOString();
  const address = `${street} ${houseNumber}, ${locality}`;
  const { id: customerId } = await managerApi.createCustomer({ ...fields, address, createdAt, updatedAt: createdAt });

  for (const contact of contacts) {
    await managerApi.createContact({ customerId, ...contact });
  }
  for (const { startDay, endDay, ...terms } of contracts) {
    const endDate = endDay === null ? null : formatDay(endDay);
    await managerApi.createContract({ customerId, startDate: formatDay(startDay), endDate, ...terms });
  }
  return { customerId, address, lat, lng };
}
