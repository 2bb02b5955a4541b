import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildCustomer, buildSite, buildVisit } from '../../dev/testing/recordFactories';
import { getVisitSite, readNextVisitLocation } from './siteRepository';

const HARBOR = buildCustomer({ notes: 'Park at the rear' });
const ANNEX = buildSite({ customerId: HARBOR.id, name: 'Annex', address: 'Rimac 1542', accessNotes: 'Gate code 4471' });
const VISIT = buildVisit({ customerId: HARBOR.id, siteId: ANNEX.id, address: 'Rimac 1542', lat: 1, lng: 2 });

async function openWorkspace(sites) {
  return (await openTestPhone({ records: { customers: [HARBOR], sites } })).workspace;
}

describe('getVisitSite', () => {
  it.each([
    ['a site with access notes', [ANNEX], 'Annex', 'Gate code 4471'],
    ['a site without access notes', [{ ...ANNEX, accessNotes: '' }], 'Annex', 'Park at the rear'],
    ['a deleted site', [], null, 'Park at the rear'],
    ["another customer's site", [{ ...ANNEX, customerId: buildCustomer().id }], null, 'Park at the rear'],
  ])('gives the name and access notes for %s', async (_case, sites, siteName, accessNotes) => {
    expect(await getVisitSite(await openWorkspace(sites), VISIT)).toMatchObject({ siteName, accessNotes });
  });

  it("gives the customer's notes for a visit that was cached without siteId", async () => {
    const { siteId, ...visit } = VISIT;

    expect((await getVisitSite(await openWorkspace([ANNEX]), visit)).accessNotes).toBe('Park at the rear');
  });
});

describe('readNextVisitLocation', () => {
  it.each([
    ["the site's pin", { lat: 3, lng: 4 }, { address: 'Rimac 1542', lat: 3, lng: 4 }],
    ["the visit's pin for a site without one", {}, { address: 'Rimac 1542', lat: 1, lng: 2 }],
    [
      'no pin for a site that has moved',
      { address: 'Colonia 1815' },
      { address: 'Colonia 1815', lat: null, lng: null },
    ],
  ])('gives %s', async (_case, siteFields, expectedLocation) => {
    const workspace = await openWorkspace([{ ...ANNEX, ...siteFields }]);

    expect(await readNextVisitLocation(workspace, VISIT)).toEqual({ siteId: ANNEX.id, ...expectedLocation });
  });
});
