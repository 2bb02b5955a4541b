import { getAddressKey } from '@waydesk/domain';
import { CUSTOMERS } from '../../customers/sql.js';
import { createRecordIndex } from '../recordIndex.js';
import { listPhoneKeys } from './contactDetails.js';
import { getMatchKey } from './entries.js';

/** Finds the customer that a row is about. It remembers the earlier rows of one file. */
export function createCustomerMatcher(deskId, hasSiteAt) {
  const index = createRecordIndex(deskId, CUSTOMERS, ({ name, address }) => [
    getMatchKey(name),
    `${getMatchKey(name)}/${getAddressKey(address)}`,
  ]);
  const customerIdsByIdentity = new Map();
  const referencesByCustomerId = new Map();

  /** @returns {{ id: string, customer?: object, isOrigin: boolean }} `isOrigin`: this row creates it, or once did */
  function matchCustomer(entry) {
    const { reference } = entry;
    const nameKey = getMatchKey(entry.name);
    const addressKey = getAddressKey(entry.locations[0]?.address ?? '');
    const identity = `${nameKey}/${reference}`;
    const derivedId = index.deriveId(identity, addressKey, listPhoneKeys(entry.phone));

    const earlierCustomer = index.findRecord(customerIdsByIdentity.get(identity));
    const isUnclaimed = ({ id }) => !reference || (referencesByCustomerId.get(id) ?? reference) === reference;
    const customer =
      index.findRecord(reference) ??
      index.findRecord(derivedId) ??
      (reference ? earlierCustomer : undefined) ??
      index.listRecords(`${nameKey}/${addressKey}`).find(isUnclaimed) ??
      findNamesake(nameKey, addressKey, earlierCustomer, isUnclaimed);

    const id = customer?.id ?? derivedId;
    customerIdsByIdentity.set(identity, id);
    if (reference) referencesByCustomerId.set(id, reference);
    return { id, customer, isOrigin: id === derivedId };
  }

  function findNamesake(nameKey, addressKey, earlierCustomer, isUnclaimed) {
    const namesakes = index.listRecords(nameKey).filter(isUnclaimed);
    return namesakes.find(({ id }) => hasSiteAt(id, addressKey)) ?? earlierCustomer ?? namesakes[0];
  }

  return { index, matchCustomer };
}
