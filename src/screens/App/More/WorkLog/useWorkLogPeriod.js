import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useToday } from '@hooks/device/useToday';
import { addPeriodsToDay, getPeriod } from '@waydesk/domain';

// expo-localization numbers the days from Sunday = 1, and date-fns from Sunday = 0.
const MONDAY = 2;

/** The chosen week or month. It starts as the current week, and only `showDay` moves it past the current period. */
export function useWorkLogPeriod() {
  const today = useToday();
  const [{ firstWeekday }] = useCalendars();
  const [unit, setUnit] = useState('week');
  const [selectedDay, setSelectedDay] = useState(today);
  const { firstDay, lastDay } = getPeriod(unit, selectedDay, (firstWeekday ?? MONDAY) - 1);

  function movePeriod(periodCount) {
    const day = addPeriodsToDay(unit, selectedDay, periodCount);
    setSelectedDay(day > today ? today : day);
  }

  return { unit, firstDay, lastDay, hasNextPeriod: lastDay < today, setUnit, movePeriod, showDay: setSelectedDay };
}
