import { addDays, addMinutes, format, min, parse } from 'date-fns';

/** Returns the local `time` ('HH:mm') on the day `dayOffset` days from today. */
export function getLocalTime(dayOffset, time) {
  return parse(time, 'HH:mm', addDays(new Date(), dayOffset));
}

export function formatDay(dayOffset) {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}

/** Hands out the ascending ISO instants of one record's history, none of them in the future. */
export function createTimeline(startTime) {
  let currentTime = startTime;
  return {
    advanceBy(minutes) {
      currentTime = addMinutes(currentTime, minutes);
      return min([currentTime, new Date()]).toISOString();
    },
    moveTo(time) {
      currentTime = time;
    },
  };
}
