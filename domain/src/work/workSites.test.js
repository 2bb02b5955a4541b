import { buildCost, buildVisit, CUSTOMER, MANAGER, TECHNICIAN } from '../../../dev/testing/recordFactories.js';
import { listWorkSites } from './workSites.js';

const SITE = 'Rambla 25 de Agosto 400';
const USER_IDS = { 'the user': TECHNICIAN.userId, 'a colleague': MANAGER.userId };

function listAddresses(visits, entries = []) {
  return listWorkSites(visits, { customer: CUSTOMER, technician: TECHNICIAN, entries, sites: [] }).map(
    ({ address }) => address,
  );
}

describe('listWorkSites', () => {
  it.each([
    ['completed', 'a colleague', [SITE]],
    ['on_site', 'a colleague', [SITE]],
    ['travelling', 'the user', [SITE]],
    ['travelling', 'a colleague', []],
    ['scheduled', 'the user', []],
    ['cancelled', 'the user', []],
  ])('for a %s visit of %s lists %j', (status, member, expectedAddresses) => {
    expect(listAddresses([buildVisit({ status, technicianId: USER_IDS[member], address: SITE })])).toEqual(
      expectedAddresses,
    );
  });

  it('includes a cancelled visit that has costs', () => {
    const visit = buildVisit({ status: 'cancelled', address: SITE });

    expect(listAddresses([visit], [buildCost({ visitId: visit.id })])).toEqual([SITE]);
  });

  it('lists several sites in the order of arrival', () => {
    const visits = [
      buildVisit({ status: 'completed', address: SITE }),
      buildVisit({ status: 'completed', address: 'Colonia 1815', arrivedAt: '2027-01-11T10:00:00.000Z' }),
    ];

    expect(listAddresses(visits)).toEqual(['Colonia 1815', SITE]);
  });

  it('lists a site once however it was typed', () => {
    const visits = ['colonia, 1815', 'Colonia 1815'].map((address) => buildVisit({ status: 'completed', address }));

    expect(listAddresses(visits)).toEqual(['Colonia 1815']);
  });

  it("takes the customer's address for a visit without one", () => {
    expect(listAddresses([buildVisit({ status: 'completed', address: '' })])).toEqual(['Alzaibar 1320, Ciudad Vieja']);
  });
});
