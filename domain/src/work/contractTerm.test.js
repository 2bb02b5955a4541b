import { buildContract } from '../../../dev/testing/recordFactories.js';
import { findContractInForce, findOverlappingContracts } from './contractTerm.js';

describe.each([
  ['a', 'b'],
  ['b', 'a'],
])('findContractInForce with the ids %s and %s', (expectedId, otherId) => {
  it.each([
    ['the later start to a managed contract', { startDate: '2027-01-02' }, { type: 'managed' }],
    ['a managed contract to a lower rate', { type: 'managed', hourlyRate: '95.00' }, { hourlyRate: '80.00' }],
    ['the lower rate to more included hours', { hourlyRate: '95' }, { hourlyRate: '100.00', includedHours: 40 }],
    ['more included hours', { includedHours: 40 }, { includedHours: 10 }],
    ['0 included hours to none', { includedHours: 0 }, { includedHours: null }],
    ['the later end', { endDate: '2027-12-31' }, { endDate: '2027-06-30' }],
    ['an open end', { endDate: null }, { endDate: '2027-06-30' }],
  ])('prefers %s', (_name, expectedTerms, otherTerms) => {
    const contracts = [
      buildContract({ id: otherId, ...otherTerms }),
      buildContract({ id: expectedId, ...expectedTerms }),
    ];

    expect(findContractInForce(contracts, '2027-01-12').id).toBe(expectedId);
  });
});

describe('findOverlappingContracts', () => {
  const contract = buildContract({ startDate: '2027-03-01', endDate: '2027-03-31' });

  it.each([
    ['2027-02-01', '2027-02-28', 0],
    ['2027-02-01', '2027-03-01', 1],
    ['2027-02-01', null, 1],
    ['2027-03-31', null, 1],
    ['2027-04-01', null, 0],
    ['2027-03-20', '2027-03-10', 0],
  ])('compares March with a term from %s to %s, and finds %i', (startDate, endDate, expectedCount) => {
    expect(findOverlappingContracts([contract], { startDate, endDate })).toHaveLength(expectedCount);
  });

  it('leaves out the contract that is being edited', () => {
    expect(findOverlappingContracts([contract], contract)).toEqual([]);
  });
});
