import { indexById } from '@waydesk/domain';
import { getLocalInstant } from '../../dev/testing/getLocalInstant';
import { buildMember, buildVisit, CUSTOMER, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { rankTechnicians } from './technicianOptions';

const COLLEAGUE = buildMember({ displayName: 'Nico Acosta' });
const PLAN = {
  customerId: CUSTOMER.id,
  address: CUSTOMER.address,
  plannedStart: getLocalInstant(13, 13),
  plannedEnd: getLocalInstant(13, 14),
};

function listRankedNames(visits, { plan = PLAN, ignoredVisitIds } = {}) {
  const records = { members: [MANAGER, COLLEAGUE, TECHNICIAN], visits, customersById: indexById([CUSTOMER]) };
  const { options } = rankTechnicians(records, plan, { nowMs: Date.parse(getLocalInstant(12, 9)), ignoredVisitIds });
  return options.map(({ member }) => member.displayName);
}

it('ranks technicians before managers', () => {
  expect(listRankedNames([])).toEqual(['Nico Acosta', 'Sam Okoro', 'Maya Reyes']);
});

it('ranks a member who was at the site first', () => {
  expect(listRankedNames([buildVisit({ status: 'completed' })])).toEqual(['Sam Okoro', 'Nico Acosta', 'Maya Reyes']);
});

it("does not count a visit to another of the customer's addresses", () => {
  const visit = buildVisit({ status: 'completed', address: 'Rimac 1542' });

  expect(listRankedNames([visit])).toEqual(['Nico Acosta', 'Sam Okoro', 'Maya Reyes']);
});

it('ranks a busy member last, even one who was at the site', () => {
  const visits = [buildVisit({ status: 'completed' }), buildVisit(PLAN)];

  expect(listRankedNames(visits)).toEqual(['Nico Acosta', 'Maya Reyes', 'Sam Okoro']);
});

it('finds a conflict on the second day of a plan', () => {
  const visit = buildVisit({ technicianId: COLLEAGUE.id, plannedStart: getLocalInstant(14, 9) });
  const plan = { ...PLAN, plannedEnd: getLocalInstant(14, 17) };

  expect(listRankedNames([visit], { plan })).toEqual(['Sam Okoro', 'Maya Reyes', 'Nico Acosta']);
});

it('does not let the edited visit occupy its technician', () => {
  const visit = buildVisit({ ...PLAN, technicianId: COLLEAGUE.id });

  expect(listRankedNames([visit], { ignoredVisitIds: [visit.id] })).toEqual(['Nico Acosta', 'Sam Okoro', 'Maya Reyes']);
});
