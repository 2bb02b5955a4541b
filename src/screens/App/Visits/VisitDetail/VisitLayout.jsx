import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisitPin } from '@calculations/sitePin';
import { isVisitFinished } from '@calculations/visitOrder';
import { isVisitLeftOpen } from '@calculations/visitTimes';
import { BelowFold } from '@components/atoms/BelowFold';
import { Notice } from '@components/molecules/Notice';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { useVisitTracking } from '@hooks/records/useVisitTracking';
import { getLastEventTime } from '@waydesk/domain';
import { DistanceSheet } from './DistanceSheet';
import { MileageNotice } from './MileageNotice';
import { VisitMapPreview } from './VisitMapPreview';
import { VisitSummaryCard } from './VisitSummaryCard';
import { VisitTotals } from './VisitTotals';

/**
 * Orders the screen by the visit's state: the job leads on site, and the trip otherwise. It renders what changes with
 * each GPS fix. `notices`, `job` and `details` come as elements, so that a fix does not render them again.
 */
export function VisitLayout({ visit, canEdit, notices, job, details }) {
  const { t } = useTranslation('visitDetail');
  const { formatDayAndTime } = useFormatters();
  const { nowMs, path, mileageKm, mileageProblem } = useVisitTracking(visit);
  const { saveManualMileage } = useVisitProgressCommands();
  const [isEditingMileage, setIsEditingMileage] = useState(false);
  const pin = getVisitPin(visit);
  const isOnSite = visit.status === 'on_site';
  const isFinished = isVisitFinished(visit);
  const canEditMileage = canEdit && Boolean(visit.travelStartedAt);

  function editMileage() {
    setIsEditingMileage(true);
  }

  const trip = (
    <>
      {(pin || path.length > 0) && <VisitMapPreview visit={visit} pin={pin} path={path} isLeading={!isOnSite} />}
      <VisitSummaryCard visit={visit}>
        {visit.status !== 'scheduled' && (
          <VisitTotals
            visit={visit}
            mileageKm={mileageKm}
            nowMs={nowMs}
            onEditMileage={canEditMileage ? editMileage : undefined}
          />
        )}
      </VisitSummaryCard>
    </>
  );
  // The key keeps an open sheet and its input when a colleague finishes the visit, which moves the details.
  const keyedDetails = <BelowFold key="details">{details}</BelowFold>;

  return (
    <>
      {!isOnSite && trip}
      {isVisitLeftOpen(visit, nowMs) && (
        <Notice
          type="warning"
          title={t('leftOpen.title')}
          message={t(`leftOpen.${visit.status}`, { time: formatDayAndTime(getLastEventTime(visit)) })}
        />
      )}
      {mileageProblem && (
        <MileageNotice problem={mileageProblem} onEditMileage={canEditMileage ? editMileage : undefined} />
      )}
      {notices}
      {isFinished && keyedDetails}
      {job}
      {isOnSite && <SectionHeader title={t('trip')} />}
      {isOnSite && trip}
      {!isFinished && keyedDetails}
      {isEditingMileage && (
        <DistanceSheet
          visit={visit}
          field="mileageKm"
          title={t('mileage.title')}
          label={t('totals.mileage')}
          hint={t(getMileageHintKey(visit))}
          submitLabel={t('mileage.save')}
          distanceKm={mileageKm}
          onSave={saveManualMileage}
          onDismiss={() => setIsEditingMileage(false)}
        />
      )}
    </>
  );
}

function getMileageHintKey({ status, mileageSource }) {
  if (status === 'travelling') return 'mileage.travellingHint';
  return mileageSource === 'gps_incomplete' ? 'mileage.confirmHint' : 'mileage.hint';
}
