import { useCallback, useState } from 'react';
import { useToday } from '@hooks/device/useToday';

/**
 * The day that a week strip and its list share. `selectDay` makes a new `jump`, at which the list starts; `followDay`
 * only moves the strip after the user's scrolling. Today is stored as null, so that it moves on at midnight.
 */
export function useDaySelection(initialDay = null) {
  const today = useToday();
  const [jump, setJump] = useState({ id: 0, day: toStoredDay(initialDay, today) });
  const [followedDay, setFollowedDay] = useState(jump.day);

  const followDay = useCallback((day) => setFollowedDay(toStoredDay(day, today)), [today]);
  const selectDay = useCallback(
    (day) => {
      followDay(day);
      setJump(({ id }) => ({ id: id + 1, day: toStoredDay(day, today) }));
    },
    [followDay, today],
  );

  return { today, selectedDay: followedDay ?? today, jump, selectDay, followDay };
}

function toStoredDay(day, today) {
  return day === today ? null : day;
}
