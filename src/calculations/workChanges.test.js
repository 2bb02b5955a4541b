import { buildWorkSummary } from '../../dev/testing/recordFactories';
import { listWorkChanges } from './workChanges';

const TONER = { description: 'Toner', quantity: '2', unitPrice: '10', total: '20.00' };
const HOUR = { memberName: 'Sam Okoro', start: '2027-01-11T09:00:00.000Z', minutes: 60 };

function compareSummaries(signedFields, currentFields) {
  return listWorkChanges(buildWorkSummary(signedFields), buildWorkSummary(currentFields));
}

describe('listWorkChanges', () => {
  it.each([
    ['price', { unitPrice: '25', total: '50.00' }],
    ['quantity', { quantity: '3', total: '30.00' }],
    ['figures, with the same total', { quantity: '1', unitPrice: '20' }],
  ])('pairs a cost with its edited %s', (_description, fields) => {
    const current = { ...TONER, ...fields };

    expect(compareSummaries({ costs: [TONER] }, { costs: [current] })).toEqual([
      { kind: 'cost', signed: TONER, current },
    ]);
  });

  it.each([
    ['duration', { minutes: 90 }],
    ['start', { start: '2027-01-10T09:00:00.000Z' }],
  ])('pairs a time entry with its edited %s', (_description, fields) => {
    const current = { ...HOUR, ...fields };

    expect(compareSummaries({ timeEntries: [HOUR] }, { timeEntries: [current] })).toEqual([
      { kind: 'time', signed: HOUR, current },
    ]);
  });

  it('finds the second of two equal costs', () => {
    expect(compareSummaries({ costs: [TONER] }, { costs: [TONER, TONER] })).toEqual([{ kind: 'cost', current: TONER }]);
  });

  it('reports only the deleted one of two costs with one description', () => {
    const spareToner = { ...TONER, quantity: '1', total: '10.00' };

    expect(compareSummaries({ costs: [TONER, spareToner] }, { costs: [spareToner] })).toEqual([
      { kind: 'cost', signed: TONER },
    ]);
  });

  it('finds a task that is no longer done and one that is done now', () => {
    expect(compareSummaries({ tasks: [{ text: 'Test print' }] }, { tasks: [{ text: 'Clean rollers' }] })).toEqual([
      { kind: 'task', signed: { text: 'Test print' } },
      { kind: 'task', current: { text: 'Clean rollers' } },
    ]);
  });

  it.each([
    ['padded decimals', { costs: [TONER] }, { costs: [{ ...TONER, quantity: '2.000', unitPrice: '10.0000' }] }],
    [
      "a total that is now rounded to the currency's unit",
      { costs: [{ ...TONER, quantity: '2.5', unitPrice: '1999', total: '4997.50' }] },
      { costs: [{ ...TONER, quantity: '2.5', unitPrice: '1999', total: '4998.00' }] },
    ],
    ['a renamed member', { timeEntries: [HOUR] }, { timeEntries: [{ ...HOUR, memberName: 'Samuel Okoro' }] }],
    ['a UTC offset', { timeEntries: [{ ...HOUR, start: '2027-01-11T10:00:00+01:00' }] }, { timeEntries: [HOUR] }],
    [
      'an impossible start',
      { timeEntries: [{ ...HOUR, start: '2027-01-01T24:59:00+01:00' }] },
      { timeEntries: [HOUR] },
    ],
    ['another order', { tasks: [{ text: 'A' }, { text: 'B' }] }, { tasks: [{ text: 'B' }, { text: 'A' }] }],
    ['a later comment', {}, { comments: [{ authorName: 'Sam Okoro', body: 'Invoice sent.', createdAt: HOUR.start }] }],
  ])('ignores %s', (_description, signedFields, currentFields) => {
    expect(compareSummaries(signedFields, currentFields)).toEqual([]);
  });
});
