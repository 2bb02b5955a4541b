/** @jest-environment ./dev/jest/timeZoneEnvironment.js */
/* global setTimeZone */

import { format } from 'date-fns';
import { getStartInGap, isOverlapping, listAgendaItems } from './dayAgenda';

// Its offset is not a multiple of 30 minutes.
beforeAll(() => setTimeZone('Asia/Kathmandu'));

function parseTime(time) {
  return Date.parse(`2027-01-12T${time}`);
}

function buildBooking(start, end) {
  return { visit: {}, startMs: parseTime(start), endMs: parseTime(end) };
}

describe('listAgendaItems', () => {
  function formatAgenda(bookings, now) {
    return listAgendaItems(bookings, parseTime('00:00'), parseTime(now)).map(
      ({ visit, startMs, endMs }) => `${visit ? 'visit' : 'gap'} ${format(startMs, 'HH:mm')}-${format(endMs, 'HH:mm')}`,
    );
  }

  it('lists the gaps around a visit', () => {
    expect(formatAgenda([buildBooking('10:00', '11:00')], '06:00')).toEqual([
      'gap 08:00-10:00',
      'visit 10:00-11:00',
      'gap 11:00-18:00',
    ]);
  });

  it('starts a gap at the next five minutes from now', () => {
    expect(formatAgenda([], '13:02')).toEqual(['gap 13:05-18:00']);
  });

  it('omits a gap of less than half an hour', () => {
    expect(formatAgenda([buildBooking('08:20', '17:45')], '06:00')).toEqual(['visit 08:20-17:45']);
  });

  it('has no gap after a visit that lies inside another', () => {
    const bookings = [buildBooking('08:00', '18:00'), buildBooking('09:00', '10:00')];

    expect(formatAgenda(bookings, '06:00')).toEqual(['visit 08:00-18:00', 'visit 09:00-10:00']);
  });

  it('ends the gap before a visit at night with the working hours', () => {
    expect(formatAgenda([buildBooking('22:00', '23:00')], '06:00')).toEqual(['gap 08:00-18:00', 'visit 22:00-23:00']);
  });
});

describe('isOverlapping', () => {
  it('marks only the bookings that share time', () => {
    const bookings = [buildBooking('09:00', '11:00'), buildBooking('10:00', '12:00'), buildBooking('12:00', '13:00')];

    expect(bookings.map((booking) => isOverlapping(booking, bookings))).toEqual([true, true, false]);
  });
});

describe('getStartInGap', () => {
  function formatStart({ pressed, now = '06:00', bookings = [] }) {
    return format(getStartInGap(bookings, parseTime(pressed), parseTime(now)), 'HH:mm');
  }

  it('rounds down to the local half hour', () => {
    expect(formatStart({ pressed: '13:52' })).toBe('13:30');
  });

  it('does not start before the previous visit ends', () => {
    expect(formatStart({ pressed: '13:52', bookings: [buildBooking('12:00', '13:43')] })).toBe('13:45');
  });

  it('does not start in the past for a press after the now line', () => {
    expect(formatStart({ pressed: '13:52', now: '13:37' })).toBe('13:40');
  });

  it('starts in the past for a press before the now line', () => {
    expect(formatStart({ pressed: '09:10', now: '13:37' })).toBe('09:00');
  });
});
