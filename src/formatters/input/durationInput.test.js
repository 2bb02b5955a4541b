import fc from 'fast-check';
import { createNumberFormatters } from '../display/numberFormatters';
import { createDurationSchema, parseDuration } from './durationInput';

describe('parseDuration', () => {
  it.each([
    ['45', 45],
    [' 45 MIN ', 45],
    ['90m', 90],
    ['20 minutos', 20],
    ['2h', 120],
    ['1h30', 90],
    ['1 h 5 min', 65],
    ['1 hour and 15 minutes', 75],
    ['2 horas y 10 minutos', 130],
    ['1:30', 90],
    [':45', 45],
    ['1.5', 90],
    ['1,5 h', 90],
    ['.25', 15],
    ['1.50', 90],
    ['2.75 hrs', 165],
    ['1:30:00', 90],
    ['00:44:30', 45],
    ['0:90', 90],
    ['45’', 45],
    ['１：３０', 90],
    ['\u200e1\u00a0h\u202f30\u00a0min', 90],
    ['Two hours.', 120],
    ['1 hour 30.', 90],
    ['An hour and a half', 90],
    ['two and a half hours', 150],
    ['half an hour', 30],
    ['a quarter of an hour', 15],
    ['hora y media', 90],
    ['dos horas y cuarto', 135],
    ['tres cuartos de hora', 45],
    ['1½ h', 90],
    ['1 1/2 hours', 90],
  ])('reads "%s" as %d minutes', (text, expectedMinutes) => {
    expect(parseDuration(text)).toEqual({ minutes: expectedMinutes });
  });

  it.each(['soon', '-5', '1:75', '1:5', '1.5 min', '1 30', '1e3', '1:30:75', 'half a day', '½ min', '11/2 h'])(
    'rejects "%s"',
    (text) => {
      expect(parseDuration(text).error.key).toBe('entries:time.durationInvalid');
    },
  );

  it('names both readings of "1.30"', () => {
    expect(parseDuration('1.30').error).toEqual({
      key: 'entries:time.durationAmbiguous',
      values: { clock: '1:30', minutes: 78 },
    });
  });

  it('reads back every formatted duration', () => {
    const { formatDuration } = createNumberFormatters({ locale: 'es-ES', distanceUnit: 'km' });
    const property = fc.property(fc.integer({ min: 0, max: 10_000 }), (minutes) => {
      expect(parseDuration(formatDuration(minutes))).toEqual({ minutes });
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('createDurationSchema', () => {
  it.each([
    ['0', false],
    ['1', true],
    ['24 h', true],
    ['1441', false],
  ])('validates "%s" as %s', (text, expectedValidity) => {
    expect(createDurationSchema().isValidSync(text)).toBe(expectedValidity);
  });

  it('accepts an unchanged stored duration above 24 hours', () => {
    expect(createDurationSchema(1500).validateSync('25 h')).toBe(1500);
  });
});
