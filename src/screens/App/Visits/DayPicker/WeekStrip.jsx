import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { listWeekDays } from '@calculations/calendarDays';
import { countVisitsByDay } from '@calculations/visitDays';
import { useWeekStartsOn } from '@hooks/device/useWeekStartsOn';
import { addPeriodsToDay, getPeriod } from '@waydesk/domain';
import { DayCell } from './DayCell';
import { WeekRow } from './WeekRow';

const PAN_START_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const DRAG_RATIO = 0.4;
const SLIDE_IN_DISTANCE = 80;

/** The week of `selectedDay`. A swipe selects the same weekday of the next or previous week. */
export function WeekStrip({ visits, selectedDay, today, onSelect }) {
  const { t } = useTranslation('visits');
  const weekStartsOn = useWeekStartsOn();
  const [translateX] = useState(() => new Animated.Value(0));
  const { firstDay } = getPeriod('week', selectedDay, weekStartsOn);
  const days = useMemo(() => listWeekDays(firstDay, weekStartsOn), [firstDay, weekStartsOn]);
  const visitCounts = useMemo(() => countVisitsByDay(visits ?? [], days), [visits, days]);

  function finishSwipe({ translationX }, isSuccessful) {
    if (isSuccessful && Math.abs(translationX) >= SWIPE_DISTANCE) {
      const weekCount = -Math.sign(translationX);
      onSelect(addPeriodsToDay('week', selectedDay, weekCount));
      translateX.setValue(weekCount * SLIDE_IN_DISTANCE);
    }
    Animated.spring(translateX, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
  }

  const swipe = Gesture.Pan()
    .withTestId('weekSwipe')
    .runOnJS(true)
    .activeOffsetX([-PAN_START_DISTANCE, PAN_START_DISTANCE])
    .onUpdate(({ translationX }) => translateX.setValue(translationX * DRAG_RATIO))
    .onEnd(finishSwipe);

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={{ transform: [{ translateX }] }}>
        <WeekRow role="radiogroup" aria-label={t('calendar.week')}>
          {days.map((day) => (
            <DayCell
              key={day}
              variant="appBar"
              day={day}
              visitCount={visitCounts.get(day)}
              isSelected={day === selectedDay}
              isToday={day === today}
              onSelect={onSelect}
            />
          ))}
        </WeekRow>
      </Animated.View>
    </GestureDetector>
  );
}
