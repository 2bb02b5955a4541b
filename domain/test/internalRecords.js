/** Matches each value of `buildInternalRecords` that a customer must not see. */
export const INTERNAL_TEXT_PATTERN = /SECRET|87[.,]65|0[.,]4321/;

/** The input of `buildWorkSummary` for a job whose records hold internal notes and rates. */
export function buildInternalRecords() {
  const instant = '2027-01-12T09:00:00.000Z';
  const technician = { userId: 'sam', displayName: 'Sam Okoro' };
  const comment = { authorId: 'sam', createdAt: instant, photoKeys: [] };
  const site = { id: 'annex', name: 'Annex', address: 'Rimac 1542', accessNotes: 'SECRET gate code' };
  const visit = { id: 'visit', siteId: site.id, address: site.address, status: 'completed', plannedStart: instant };

  return {
    desk: {
      name: 'Northside IT',
      currency: 'USD',
      hourlyRates: [{ amount: '87.65' }],
      mileageRates: [{ amount: '0.4321' }],
    },
    customer: { name: 'Harbor Dental', address: 'Alzaibar 1320', notes: 'SECRET customer note' },
    ticket: { number: 32, title: 'Server room overheating', description: 'SECRET description' },
    technician,
    members: [technician],
    sites: [site],
    visits: [{ ...visit, notes: 'SECRET visit note' }],
    tasks: [{ text: 'SECRET open task', done: false }],
    comments: [
      { ...comment, internal: false, body: 'New fan fitted.' },
      { ...comment, internal: true, body: 'SECRET comment', photoKeys: ['SECRET-photo'] },
    ],
    timeEntries: [{ userId: 'sam', start: instant, minutes: 60, billable: true, note: 'SECRET time note' }],
    costs: [{ description: 'Condenser fan', quantity: '1', unitPrice: '68.50', total: '68.50' }],
  };
}
