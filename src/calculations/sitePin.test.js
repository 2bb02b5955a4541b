import { buildVisit } from '../../dev/testing/recordFactories';
import { createPinFinder } from './sitePin';

describe('createPinFinder', () => {
  it('returns the pin of the last pinned visit at the address', () => {
    const findLastPin = createPinFinder([
      buildVisit({ address: 'Colonia 1815', plannedStart: '2027-01-05T10:00:00.000Z', lat: 2, lng: 2 }),
      buildVisit({ address: 'colonia 1815', plannedStart: '2027-01-02T10:00:00.000Z', lat: 1, lng: 1 }),
      buildVisit({ address: 'Colonia 1815', plannedStart: '2027-01-09T10:00:00.000Z' }),
    ]);

    expect(findLastPin('Colonia 1815')).toEqual({ lat: 2, lng: 2 });
  });

  it('ignores case, accents, spacing and punctuation in the address', () => {
    const findLastPin = createPinFinder([buildVisit({ address: 'Av. José Martí 3240, Pocitos', lat: 0, lng: 1 })]);

    expect(findLastPin(' av jose  marti 3240 pocitos')).toEqual({ lat: 0, lng: 1 });
  });

  it('does not match visits by an empty address', () => {
    expect(createPinFinder([buildVisit({ address: '', lat: 1, lng: 1 })])('')).toBeNull();
  });

  it('leaves out the excluded visit', () => {
    const visit = buildVisit({ lat: 1, lng: 1 });

    expect(createPinFinder([visit], visit.id)(visit.address)).toBeNull();
  });
});
