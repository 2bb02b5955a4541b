import { useState } from 'react';
import { useToday } from '@hooks/device/useToday';
import { useWeekStartsOn } from '@hooks/device/useWeekStartsOn';
import { addPeriodsToDay, getPeriod } from '@waydesk/domain';

/** The chosen week or month. It starts as the current week, and only `showDay` moves it past the current period. */
export function useWorkLogPeriod() {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  const [unit, setUnit] = useState('week');
  const [selectedDay, setSelectedDay] = useState(today);
  const { firstDay, lastDay } = getPeriod(unit, selectedDay, weekStartsOn);

  function movePeriod(periodCount) {
    const day = addPeriodsToDay(unit, selectedDay, periodCount);
    setSelectedDay(day > today ? today : day);
  }

  return { unit, firstDay, lastDay, hasNextPeriod: lastDay < today, setUnit, movePeriod, showDay: setSelectedDay };
}
