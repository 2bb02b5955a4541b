import { listPhoneNumbers } from './phoneInput';

function listDialStrings(text, regionCode) {
  return listPhoneNumbers(text, regionCode).map(({ dialString }) => dialString);
}

describe.each(['UY', 'US', 'DE', null])('with the region %s', (regionCode) => {
  it.each([
    ['+1 (555) 010-0199', '+15550100199'],
    ['(+598) 2916 1234', '+59829161234'],
    ['+44 (0)20 7946 0018', '+442079460018'],
    ['+49 33203 / 123456', '+4933203123456'],
    ['030/1234567', '0301234567'],
    ['555-0100', '5550100'],
    ['\u202a(312)\u00a0555\u20110143\u202c', '3125550143'],
    ['＋５９８ ２９１６ １２３４', '+59829161234'],
    ['*611', '*611'],
  ])('dials %j as %s', (text, expectedDialString) => {
    expect(listDialStrings(text, regionCode)).toEqual([expectedDialString]);
  });

  it.each([
    ['2916 1234 int. 12', '29161234,12'],
    ['2916 1234 (interno 12)', '29161234,12'],
    ['604-555-0100 Local 212', '6045550100,212'],
    ['555-0100 x12', '5550100,12'],
    ['+598 (0)2915-0142, ext. 12', '+59829150142,12'],
    ['312-555-0143,,12', '3125550143,12'],
  ])('pauses before the extension of %j', (text, expectedDialString) => {
    expect(listDialStrings(text, regionCode)).toEqual([expectedDialString]);
  });

  it.each(['(9am-5pm)', '9–5pm', '09:00-17:00', '(0900-1700)', '24/7', 'de 9 a 17', 'Suite 400'])(
    'does not dial the note %j',
    (note) => {
      expect(listDialStrings(`312-555-0143 ${note}`, regionCode)).toEqual(['3125550143']);
    },
  );

  it.each([' / ', '/', ' - ', ', ', ',', '; ', ' o ', ' Cel: ', ' Local '])(
    'finds two numbers around %j',
    (separator) => {
      expect(listDialStrings(`099 123 456${separator}2916 1234`, regionCode)).toEqual(['099123456', '29161234']);
    },
  );

  it.each(['ask in room 12', '1-800-FLOWERS'])('finds no number in %j', (text) => {
    expect(listDialStrings(text, regionCode)).toEqual([]);
  });
});

it('separates two numbers of the region that only a space divides', () => {
  expect(listDialStrings('099123456 29161234', 'UY')).toEqual(['099123456', '29161234']);
});

it('keeps the typed form of each number, and its own extension', () => {
  expect(listPhoneNumbers('2916 1234 int. 12 / 099 123 456', 'UY')).toEqual([
    { number: '2916 1234', extension: '12', dialString: '29161234,12' },
    { number: '099 123 456', dialString: '099123456' },
  ]);
});
