import { buildContact, buildCustomer, buildSite } from '../../dev/testing/recordFactories';
import { buildCustomerSearchRows } from './customerSearch';
import { createSearchEntry, createSearchQuery, matchesSearch, searchRows } from './search';

function isMatch(searchText, ...texts) {
  return matchesSearch(createSearchEntry(texts), createSearchQuery(searchText, 'UY'));
}

describe('matchesSearch', () => {
  it.each([
    ['o’brien', "O'Brien"],
    ['obrien', 'O’Brien'],
    ["o'brien", 'O´Brien'],
    ['o brien', 'OBrien'],
    ['obrien', 'O Brien'],
    ['wifi', 'Wi-Fi drops'],
    ['wi–fi', 'WiFi drops'],
    ['“printer”.', 'Printer offline'],
    ['strasse', 'Hauptstraße 5'],
    ['straße', 'HAUPTSTRASSE 5'],
    ['lodz', 'Łódź'],
    ['soren aero', 'Søren Ærø'],
    ['istanbul', 'İstanbul'],
    ['jose', 'Jose\u0301'],
    ['οδος', 'ΟΔΟΣΤΡΩΜΑ'],
    ['москва', 'Москва'],
    ['東京', '東京支店'],
    ['🔥', 'Server 🔥'],
    ['ｈｐ\u3000４０４', 'HP\u00a0404'],
    ['prin\u200bter', 'Prin\u00adter'],
    ['', 'Anything'],
  ])('finds %j in %j', (searchText, text) => {
    expect(isMatch(searchText, text)).toBe(true);
  });

  it.each([
    ['29161234', '2916 1234'],
    ['2 916 12 34', '(2916) 12-34'],
    ['991234', '099 123 456'],
    ['+598 99 123 456', '099 123 456'],
    ['099123456', '+598 99 123 456'],
  ])('finds the phone number %j in %j', (searchText, text) => {
    expect(isMatch(searchText, text)).toBe(true);
  });

  describe.each(['UY', 'US', null])('with regionCode %j', (regionCode) => {
    it.each([
      ['00598 99 123 456', '099 123 456'],
      ['598-99-123-456', '099 123 456'],
      ['\u202a+598 (0)99 123\u2011456\u202c', '099123456'],
      ['099 123 456', '+598 99 123 456'],
      ['1 (415) 555-0132', '415.555.0132'],
      ['020 7946 0958', '+44 20 7946 0958'],
    ])('finds the phone number %j in %j', (searchText, text) => {
      expect(matchesSearch(createSearchEntry([text]), createSearchQuery(searchText, regionCode))).toBe(true);
    });
  });

  it.each([
    ['one', 'on each desk'],
    ['printer scanner', 'Printer offline'],
    ['099 123 456', '456 123 099'],
    ['東京', '大阪'],
  ])('does not find %j in %j', (searchText, text) => {
    expect(isMatch(searchText, text)).toBe(false);
  });

  it('does not join the digits of two texts', () => {
    expect(isMatch('1234', 'Room 12', '34 Main St')).toBe(false);
  });
});

describe('a search of customers', () => {
  const bakery = buildCustomer({ name: 'Kiln Bakery', address: '5 Harbor St', phone: '2916 1234', notes: 'Gate code' });
  const dentist = buildCustomer({ name: 'Harbor Dental', address: '', phone: null, notes: '' });
  const contact = buildContact({
    customerId: dentist.id,
    name: 'Ana Ruiz',
    phone: '099 123 456',
    email: 'ar@example.com',
  });
  const site = buildSite({ customerId: bakery.id, name: 'Annex', address: 'Rimac 1542', accessNotes: 'Key 4471' });

  function findNames(searchText) {
    const rows = buildCustomerSearchRows([bakery, dentist], [contact, buildContact({ customerId: 'deleted' })], [site]);
    return searchRows(rows, createSearchQuery(searchText)).map(({ customer }) => customer.name);
  }

  it.each([
    ['29161234', 'Kiln Bakery'],
    ['gate', 'Kiln Bakery'],
    ['annex', 'Kiln Bakery'],
    ['rimac 1542', 'Kiln Bakery'],
    ['ruiz ana', 'Harbor Dental'],
    ['099-123-456', 'Harbor Dental'],
    ['ar@example.com', 'Harbor Dental'],
  ])('for %j finds %s', (searchText, expectedName) => {
    expect(findNames(searchText)).toEqual([expectedName]);
  });

  it('lists a matching name before a matching address', () => {
    expect(findNames('harbor')).toEqual(['Harbor Dental', 'Kiln Bakery']);
  });
});
