import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listMonthWeeks } from '@calculations/calendarDays';
import { countVisitsByDay } from '@calculations/visitDays';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { BottomSheet } from '@components/organisms/overlays/BottomSheet';
import { useWeekStartsOn } from '@hooks/device/useWeekStartsOn';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { addPeriodsToDay } from '@waydesk/domain';
import { DayCell, MAX_DAY_FONT_SCALE } from './DayCell';
import { WeekRow } from './WeekRow';

/** A month calendar. The system's date picker cannot mark the days that have visits. */
export function MonthSheet({ visits, selectedDay, today, onSelect, onDismiss }) {
  const { t } = useTranslation('visits');
  const { formatMonth, formatWeekday } = useFormatters();
  const weekStartsOn = useWeekStartsOn();
  const [monthOffset, setMonthOffset] = useState(0);
  const dayInMonth = addPeriodsToDay('month', selectedDay, monthOffset);
  const weeks = useMemo(() => listMonthWeeks(dayInMonth, weekStartsOn), [dayInMonth, weekStartsOn]);
  const visitCounts = useMemo(() => countVisitsByDay(visits ?? [], weeks.flat()), [visits, weeks]);

  function selectDay(day) {
    onDismiss();
    onSelect(day);
  }

  return (
    <BottomSheet
      title={t('calendar.title')}
      onDismiss={onDismiss}
      footer={<Button variant="tonal" label={t('time.today')} onPress={() => selectDay(today)} />}
    >
      <View style={styles.monthRow}>
        <IconButton
          icon={faChevronLeft}
          label={t('calendar.previousMonth')}
          isRepeatable
          onPress={() => setMonthOffset((offset) => offset - 1)}
        />
        <Text variant="cardTitle" align="center" aria-live="polite" style={styles.column}>
          {formatMonth(dayInMonth)}
        </Text>
        <IconButton
          icon={faChevronRight}
          label={t('calendar.nextMonth')}
          isRepeatable
          onPress={() => setMonthOffset((offset) => offset + 1)}
        />
      </View>
      <WeekRow aria-hidden>
        {weeks[0].map((day) => (
          <Text
            key={day}
            variant="caption"
            color="onSurfaceSubtle"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
            style={styles.column}
          >
            {formatWeekday(day)}
          </Text>
        ))}
      </WeekRow>
      <View role="radiogroup" aria-label={formatMonth(dayInMonth)}>
        {weeks.map((days) => (
          <WeekRow key={days[0]}>
            {days.map((day) => (
              <DayCell
                key={day}
                variant="surface"
                day={day}
                visitCount={visitCounts.get(day)}
                isSelected={day === selectedDay}
                isToday={day === today}
                isMuted={!isSameMonth(parseISO(day), parseISO(dayInMonth))}
                onSelect={selectDay}
              />
            ))}
          </WeekRow>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
