import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisitPin } from '@calculations/sitePin';
import { getLastEventTime, isActiveSinceEarlierDay } from '@calculations/visitTimes';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@hooks/useFormatters';
import { useSaveManualMileage } from '@hooks/useVisitProgress';
import { useVisitTracking } from '@hooks/useVisitTracking';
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
  const saveManualMileage = useSaveManualMileage();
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
      {isActiveSinceEarlierDay(visit, nowMs) && (
        <Notice
          type="warning"
          title={t('forgotten.title')}
          message={t(`forgotten.${visit.status}`, { time: formatDayAndTime(getLastEventTime(visit)) })}
        />
      )}
      {mileageProblem && <MileageNotice problem={mileageProblem} onEditMileage={editMileage} />}
      {isEditingMileage && (
        <DistanceSheet
          visit={visit}
          field="mileageKm"
          title={t('mileage.title')}
          label={t('totals.mileage')}
          hint={t(visit.status === 'travelling' ? 'mileage.travellingHint' : 'mileage.hint')}
          submitLabel={t('mileage.save')}
          distanceKm={mileageKm}
          onSave={saveManualMileage}
          onDismiss={() => setIsEditingMileage(false)}
        />
      )}
    </>
  );
}
