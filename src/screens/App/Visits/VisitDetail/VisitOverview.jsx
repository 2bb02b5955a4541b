import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisitPin } from '@calculations/sitePin';
import { isVisitLeftOpen } from '@calculations/visitTimes';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { useVisitTracking } from '@hooks/records/useVisitTracking';
import { getLastEventTime } from '@waydesk/domain';
import { DistanceSheet } from './DistanceSheet';
import { MileageNotice } from './MileageNotice';
import { VisitMapPreview } from './VisitMapPreview';
import { VisitSummaryCard } from './VisitSummaryCard';
import { VisitTotals } from './VisitTotals';

/** Everything that changes with each GPS fix, kept apart so that the rest of the screen does not render again. */
export function VisitOverview({ visit, canEdit }) {
  const { t } = useTranslation('visitDetail');
  const { formatDayAndTime } = useFormatters();
  const { nowMs, path, mileageKm, mileageProblem } = useVisitTracking(visit);
  const { saveManualMileage } = useVisitProgressCommands();
  const [isEditingMileage, setIsEditingMileage] = useState(false);
  const pin = getVisitPin(visit);
  const canEditMileage = canEdit && Boolean(visit.travelStartedAt);

  function editMileage() {
    setIsEditingMileage(true);
  }

  return (
    <>
      {(pin || path.length > 0) && <VisitMapPreview visit={visit} pin={pin} path={path} />}
      <VisitSummaryCard visit={visit}>
        <VisitTotals
          visit={visit}
          mileageKm={mileageKm}
          nowMs={nowMs}
          onEditMileage={canEditMileage ? editMileage : undefined}
        />
      </VisitSummaryCard>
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
