import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';

const MAX_DOT_COUNT = 3;
// Seven days share one row whatever the text size.
export const MAX_DAY_FONT_SCALE = 1.3;

const DAY_COLORS = {
  appBar: {
    selected: { fill: 'onAppBar', weekday: 'brand', number: 'brand', dot: 'brand' },
    today: { fill: 'appBarField', weekday: 'onAppBar', number: 'onAppBar', dot: 'accent' },
    other: { fill: 'transparent', weekday: 'onAppBarVariant', number: 'onAppBar', dot: 'accent' },
  },
  surface: {
    selected: { fill: 'primary', number: 'onPrimary', dot: 'onPrimary' },
    today: { fill: 'primaryContainer', number: 'primary', dot: 'primary' },
    other: { fill: 'transparent', number: 'onSurface', dot: 'primary' },
    muted: { fill: 'transparent', number: 'onSurfaceSubtle', dot: 'outline' },
  },
};

function getDayState({ isSelected, isToday, isMuted }) {
  if (isSelected) return 'selected';
  if (isToday) return 'today';
  return isMuted ? 'muted' : 'other';
}

/** A day of the week strip (`variant` "appBar") or the month grid ("surface"), with a dot for each of its first visits. */
export const DayCell = memo(function DayCell({
  variant,
  day,
  visitCount,
  isSelected,
  isToday,
  isMuted = false,
  onSelect,
}) {
  const { t } = useTranslation('visits');
  const { colors } = useTheme();
  const { formatLongDate, formatWeekday } = useFormatters();
  const styles = useStyles(createStyles);
  const { fill, weekday, number, dot } = DAY_COLORS[variant][getDayState({ isSelected, isToday, isMuted })];
  const labelParts = [
    isToday && t('time.today'),
    formatLongDate(day),
    visitCount > 0 ? t('counts.visits', { count: visitCount }) : t('list.nothingOnDay'),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      isRepeatable={variant === 'appBar'}
      onPress={() => onSelect(day)}
      style={[styles.cell, { backgroundColor: colors[fill] }]}
    >
      {weekday && (
        <Text variant="caption" color={weekday} numberOfLines={1} maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
          {formatWeekday(day)}
        </Text>
      )}
      <Text
        variant="cardTitle"
        weight={isMuted ? 'regular' : 'semibold'}
        color={number}
        isTabular
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {parseISO(day).getDate()}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(visitCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: colors[dot] }]} />
        ))}
      </View>
    </Touchable>
  );
});

function createStyles({ radii, sizes, spacing }) {
  return {
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingTop: spacing.xs + 2,
      paddingBottom: spacing.xs + 2,
      borderRadius: radii.card,
    },
    dots: { flexDirection: 'row', gap: 3, height: 4, marginTop: 1 },
    dot: { width: 4, height: 4, borderRadius: radii.pill },
  };
}
