import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { isVisitActive } from '@waydesk/domain';
import { TimelineActions } from './TimelineActions';

const MARKER_SIZE = 20;
// Below this width per unit of text scale, four labels do not fit side by side.
const MIN_ROW_WIDTH = 350;

function listSteps(visit) {
  const steps = [
    { status: 'scheduled', time: visit.plannedStart },
    { status: 'travelling', time: visit.travelStartedAt },
    { status: 'on_site', time: visit.arrivedAt },
    { status: 'completed', time: visit.completedAt },
  ];
  if (visit.status !== 'cancelled') return steps;
  return [...steps.filter(({ time }) => time), { status: 'cancelled', time: visit.cancelledAt }];
}

function getStepState(visit, { status, time }) {
  if (status === 'cancelled') return 'cancelled';
  if (status === visit.status && isVisitActive(visit)) return 'current';
  return time ? 'done' : 'upcoming';
}

export function VisitTimeline({ visit, canEdit }) {
  const { t } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);
  const { formatDayLabel, formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isVertical = width / fontScale < MIN_ROW_WIDTH;
  const steps = listSteps(visit);

  function formatStepTime(time) {
    if (isSameDay(time, visit.plannedStart)) return formatTime(time);
    return [formatDayLabel(time), formatTime(time)].join(isVertical ? ', ' : '\n');
  }

  return (
    <Card>
      <View role="list" aria-label={t('timeline')} style={!isVertical && styles.horizontal}>
        {steps.map((step, index) => {
          const nextStep = steps[index + 1];
          const state = getStepState(visit, step);
          return (
            <View
              key={step.status}
              role="listitem"
              accessible
              style={[isVertical ? styles.verticalStep : styles.step, !nextStep && styles.lastStep]}
            >
              <View style={[styles.rail, !isVertical && styles.horizontal]}>
                <View style={[styles.marker, styles[state]]}>
                  {state === 'done' && <Icon icon={faCheck} size={10} color="onPrimary" />}
                  {state === 'cancelled' && <Icon icon={faXmark} size={11} color="surface" />}
                </View>
                {nextStep && (
                  <View
                    style={[
                      styles.line,
                      isVertical ? styles.verticalLine : styles.horizontalLine,
                      nextStep.time && styles.reachedLine,
                    ]}
                  />
                )}
              </View>
              <View style={isVertical ? styles.verticalTexts : styles.texts}>
                <Text variant="caption" weight="semibold" color={step.time ? 'onSurface' : 'onSurfaceSubtle'}>
                  {t(`visitStatus.${step.status}`)}
                </Text>
                {Boolean(step.time) && (
                  <Text variant="caption" color="onSurfaceSubtle" isTabular>
                    {formatStepTime(step.time)}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
      {canEdit && Boolean(visit.travelStartedAt) && <TimelineActions visit={visit} />}
    </Card>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    horizontal: { flexDirection: 'row' },
    step: { flexGrow: 1, minWidth: 68 },
    verticalStep: { flexDirection: 'row', gap: spacing.md, minHeight: 32 },
    lastStep: { minHeight: 0 },
    rail: { alignItems: 'center' },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    done: { backgroundColor: colors.primary },
    current: { borderWidth: 6, borderColor: colors.accent },
    upcoming: { borderWidth: 2, borderColor: colors.outline },
    cancelled: { backgroundColor: colors.onSurfaceSubtle },
    line: { flex: 1, backgroundColor: colors.outlineVariant },
    horizontalLine: { height: 2 },
    verticalLine: { width: 2 },
    reachedLine: { backgroundColor: colors.primary },
    texts: { gap: 2, paddingTop: 6, paddingRight: 2 },
    verticalTexts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      paddingTop: 2,
    },
  };
}
