import { buildMember, buildTicket, buildVisit, TECHNICIAN } from '../../dev/testing/recordFactories';
import { listTicketsToSchedule, summarizeBacklog } from './backlog';

describe('listTicketsToSchedule', () => {
  it('sorts by priority, then the oldest first', () => {
    const tickets = [
      buildTicket({ title: 'Newer', createdAt: '2027-01-10T09:00:00.000Z' }),
      buildTicket({ title: 'Older', createdAt: '2027-01-05T09:00:00.000Z' }),
      buildTicket({ title: 'Urgent', priority: 'urgent', createdAt: '2027-01-12T08:00:00.000Z' }),
    ];

    expect(listTicketsToSchedule({ tickets, visits: [] }).map(({ title }) => title)).toEqual([
      'Urgent',
      'Older',
      'Newer',
    ]);
  });

  it.each(['resolved', 'closed'])('omits a %s ticket', (status) => {
    expect(listTicketsToSchedule({ tickets: [buildTicket({ status })], visits: [] })).toEqual([]);
  });

  it.each([
    [0, { status: 'scheduled' }],
    [0, { status: 'completed' }],
    [1, { status: 'cancelled' }],
    [1, { isRefused: true }],
  ])('lists %d tickets when the only visit is %j', (expectedCount, fields) => {
    const ticket = buildTicket();
    const visits = [buildVisit({ ticketId: ticket.id, ...fields })];

    expect(listTicketsToSchedule({ tickets: [ticket], visits })).toHaveLength(expectedCount);
  });
});

describe('summarizeBacklog', () => {
  const formerMember = buildMember({ removedAt: '2027-01-11T09:00:00.000Z' });
  const members = [TECHNICIAN, formerMember];

  it('counts the unscheduled tickets and finds the oldest', () => {
    const tickets = [
      buildTicket({ createdAt: '2027-01-10T09:00:00.000Z', priority: 'urgent' }),
      buildTicket({ createdAt: '2027-01-05T09:00:00.000Z' }),
    ];

    expect(summarizeBacklog({ tickets, visits: [], members }).unscheduled).toEqual({
      count: 2,
      urgentCount: 1,
      oldestCreatedAt: '2027-01-05T09:00:00.000Z',
    });
  });

  it("counts a former member's scheduled visits and open tickets", () => {
    const tickets = [buildTicket({ assigneeId: formerMember.id }), buildTicket({ assigneeId: TECHNICIAN.id })];
    const visits = [buildVisit({ technicianId: formerMember.id }), buildVisit()];

    expect(summarizeBacklog({ tickets, visits, members }).formerMemberWork).toEqual([
      { member: formerMember, visitCount: 1, ticketCount: 1 },
    ]);
  });

  it('omits a former member whose work is finished', () => {
    const tickets = [buildTicket({ assigneeId: formerMember.id, status: 'closed' })];
    const visits = [buildVisit({ technicianId: formerMember.id, status: 'completed' })];

    expect(summarizeBacklog({ tickets, visits, members }).formerMemberWork).toEqual([]);
  });
});
