import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../server/directories.cjs';
import { formatDay, getLocalTime } from './demoTime.mjs';

const streets = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'dev/demo/demo-streets.json'), 'utf8'));

function buildLocation(street, houseNumber) {
  const { locality, lat, lng } = streets.find((entry) => entry.street === street);
  return { address: `${street} ${houseNumber}, ${locality}`, lat, lng };
}

async function seedSite(managerApi, customerId, { street, houseNumber, ...fields }) {
  const location = buildLocation(street, houseNumber);
  const { id: siteId } = await managerApi.createSite({ customerId, ...fields, ...location });
  return { siteId, ...location };
}

/**
 * Creates a customer with its contacts, sites and contracts.
 * @returns {Promise<{ customerId: string, mainLocation: object, siteLocations: Map<string, object> }>} a location has
 *   the fields that a visit to it needs; `siteLocations` is by site name
 */
export async function seedCustomer(managerApi, { street, houseNumber, contacts, sites = [], contracts, ...fields }) {
  const mainLocation = buildLocation(street, houseNumber);
  const { address } = mainLocation;
  const createdAt = getLocalTime(-480, '09:00').toISOString();
  const { id: customerId } = await managerApi.createCustomer({ ...fields, address, createdAt, updatedAt: createdAt });

  for (const contact of contacts) {
    await managerApi.createContact({ customerId, ...contact });
  }
  for (const { startDay, endDay, ...terms } of contracts) {
    const endDate = endDay === null ? null : formatDay(endDay);
    await managerApi.createContract({ customerId, startDate: formatDay(startDay), endDate, ...terms });
  }
  const siteLocations = new Map();
  for (const site of sites) {
    siteLocations.set(site.name, await seedSite(managerApi, customerId, site));
  }
  return { customerId, mainLocation, siteLocations };
}
