import { createI18n } from '@i18n/createI18n';
import { createDateFormatters } from './dateFormatters';

const formatters = createDateFormatters({
  t: createI18n('en').t,
  locale: 'en-GB',
  clock: { now: () => Date.parse('2027-01-12T10:00:00Z') },
});

describe.each(['2027-01-01T24:59:00+01:00', '2027-01-01T23:99:00+00:40'])('the impossible instant %s', (instant) => {
  it.each([
    'formatTime',
    'formatDate',
    'formatLongDate',
    'formatShortDate',
    'formatMonth',
    'formatWeekday',
    'formatDayLabel',
    'formatDayAndTime',
    'formatDateTime',
    'formatRelativeTime',
  ])('is a dash in %s', (name) => {
    expect(formatters[name](instant)).toBe('–');
  });

  it('leaves the other end of a range readable', () => {
    expect(formatters.formatDayAndTimeRange('2027-01-12T08:00:00Z', instant)).toBe('Today, 08:00 – –');
  });
});

it.each([
  ['1900-01-01T00:00:00+01:00', '31 Dec 1899, 23:00'],
  ['0001-01-01T12:00:00.000Z', '1 Jan 1, 12:00'],
  ['2999-12-31T23:59:59.999999999-23:59', '1 Jan 3000, 23:59'],
])('formats the extreme instant %s', (instant, expectedText) => {
  expect(formatters.formatDateTime(instant)).toBe(expectedText);
});

describe.each([
  ['2026-11-03T10:00:00Z', '2026'],
  ['2028-02-03T10:00:00Z', '2028'],
])('%s, in another year', (instant, expectedYear) => {
  it.each(['formatLongDate', 'formatShortDate', 'formatDayLabel', 'formatDayAndTime', 'formatRelativeTime'])(
    'has its year in %s',
    (name) => {
      expect(formatters[name](instant)).toContain(expectedYear);
    },
  );
});
