import { useTranslation } from 'react-i18next';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { VisitRow } from '@components/organisms/VisitRow';
import { OCCURRENCE_LEAD_DAYS } from '@waydesk/domain';
import { PlanDates } from './PlanDates';

/** A plan's unfinished visits, then the dates that follow. */
export function PlanVisits({ plan, outlook: { status, visits, laterStarts } }) {
  const { t } = useTranslation('plans');

  return (
    <>
      {plan.syncState === 'pending' && <Notice message={t('detail.pending')} />}
      {status !== 'active' && <Notice type="neutral" message={t(`detail.${status}`)} />}
      {visits.length > 0 && (
        <>
          <SectionHeader title={t('detail.visits')} />
          <RowGroup>
            {visits.map((visit) => (
              <VisitRow key={visit.id} visit={visit} />
            ))}
          </RowGroup>
        </>
      )}
      {laterStarts.length > 0 && (
        <>
          <SectionHeader title={t(visits.length > 0 ? 'detail.laterDates' : 'preview.title')} />
          <PlanDates starts={laterStarts} durationMinutes={plan.durationMinutes} />
          <Text variant="secondary" color="onSurfaceSubtle">
            {t('leadTime', { days: OCCURRENCE_LEAD_DAYS })}
          </Text>
        </>
      )}
    </>
  );
}
