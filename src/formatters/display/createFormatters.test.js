import { createI18n } from '@i18n/createI18n';
import { createFormatters } from './createFormatters';
import { formatInitials } from './textFormatters';

// Instants have no offset, so they are local times and the tests pass in any time zone.
const NOW_MS = new Date('2027-01-12T10:00:00').getTime();

function buildFormatters({ language = 'en', ...overrides } = {}) {
  return createFormatters({
    t: createI18n(language).t,
    locale: 'en-GB',
    distanceUnit: 'km',
    clock: { now: () => NOW_MS },
    ...overrides,
  });
}

describe('dates', () => {
  it.each([
    ['2027-01-12T23:59:00', 'Today'],
    ['2027-01-13T00:00:00', 'Tomorrow'],
    ['2027-01-11', 'Yesterday'],
    ['2026-12-30', '30 Dec 2026'],
  ])('labels %s as %s', (value, expectedLabel) => {
    expect(buildFormatters().formatDayLabel(value)).toBe(expectedLabel);
  });

  it("follows the phone's 24-hour setting over the locale", () => {
    expect(buildFormatters({ locale: 'en-US', uses24hourClock: true }).formatTime('2027-01-12T00:05:00')).toBe('00:05');
  });

  it('names the end day of a range that crosses midnight', () => {
    expect(buildFormatters().formatDayAndTimeRange('2027-01-12T22:00:00', '2027-01-13T01:00:00')).toBe(
      'Today, 22:00 – Tomorrow, 01:00',
    );
  });

  it.each([
    ['2027-01-12T10:05:00', 'just now'],
    ['2027-01-12T09:56:00', '4 min ago'],
    ['2027-01-12T08:30:00', '1 h ago'],
    ['2027-01-11T16:00:00', 'yesterday'],
    ['2027-01-10T16:00:00', '2 days ago'],
    ['2027-01-02T16:00:00', '2 Jan'],
  ])('formats %s as "%s"', (value, expectedText) => {
    expect(buildFormatters().formatRelativeTime(value)).toBe(expectedText);
  });
});

describe('numbers', () => {
  it.each([
    [0, '0 min'],
    [45, '45 min'],
    [120, '2 h'],
    [65, '1 h 5 min'],
  ])('formats %i minutes as "%s"', (minutes, expectedText) => {
    expect(buildFormatters().formatDuration(minutes)).toBe(expectedText);
  });

  it.each([
    ['37.5', 'USD', '$37.50'],
    ['0.0125', 'USD', '$0.0125'],
    ['1200.00', 'JPY', '¥1,200'],
  ])('formats %s %s as %s', (amount, currency, expectedText) => {
    expect(buildFormatters({ locale: 'en-US' }).formatMoney(amount, currency)).toBe(expectedText);
  });

  it('shows a distance in miles', () => {
    expect(buildFormatters({ distanceUnit: 'mi' }).formatDistance(12.3)).toBe('7.6 mi');
  });

  it('converts typed miles to kilometers', () => {
    expect(buildFormatters({ distanceUnit: 'mi' }).convertToKm('10')).toBe(16.1);
  });

  it("prefills a decimal field with the locale's separator and no grouping", () => {
    expect(buildFormatters({ locale: 'es-ES' }).formatDecimalInput('12345.500')).toBe('12345,5');
  });

  it('formats bytes as megabytes', () => {
    expect(buildFormatters().formatBytes(1_153_434)).toBe('1.1 MB');
  });
});

describe('text', () => {
  it.each([
    ['sam okoro', 'SO'],
    [' Émile ', 'É'],
    ['Smith & Sons', 'SS'],
    ['Ana de la Torre', 'AT'],
    ['', ''],
  ])('takes the initials of "%s"', (name, expectedInitials) => {
    expect(formatInitials(name)).toBe(expectedInitials);
  });

  it('shows "Pending" for a ticket without a number', () => {
    expect(buildFormatters().formatTicketNumber(null)).toBe('Pending');
  });

  it('names the counts that block deleting a customer', () => {
    const error = { code: 'customer_in_use', details: { ticketCount: 1, visitCount: 2 } };

    expect(buildFormatters().formatError(error)).toBe("This customer has 1 ticket and 2 visits and can't be deleted.");
  });

  it('rounds a rate limit delay up to minutes', () => {
    const error = { code: 'rate_limited', details: { retryAfterSeconds: 61 } };

    expect(buildFormatters().formatError(error)).toBe('Too many attempts. Try again in 2 minutes.');
  });

  it('hides the message of an error without a known code', () => {
    expect(buildFormatters({ language: 'es' }).formatError(new TypeError('x is undefined'))).toBe(
      'Algo salió mal. Inténtalo de nuevo.',
    );
  });
});
