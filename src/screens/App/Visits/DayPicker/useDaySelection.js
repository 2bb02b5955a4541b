import { useState } from 'react';
import { useToday } from '@hooks/device/useToday';

/**
 * The day that a week strip and its list share. `selectDay` makes a new `jump`, to which the list scrolls; `followDay`
 * only moves the strip after the user's scrolling. Today is stored as null, so that it moves on at midnight.
 */
export function useDaySelection(initialDay = null) {
  const today = useToday();
  const toStoredDay = (day) => (day === today ? null : day);
  const [jump, setJump] = useState({ day: toStoredDay(initialDay) });
  const [followedDay, setFollowedDay] = useState(jump.day);

  function followDay(day) {
    setFollowedDay(toStoredDay(day));
  }

  function selectDay(day) {
    followDay(day);
    setJump({ day: toStoredDay(day) });
  }

  return { today, selectedDay: followedDay ?? today, jump, selectDay, followDay };
}
