import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findNextVisit } from '@calculations/nextVisit';
import { useNow } from '@hooks/device/useNow';
import { useStyles } from '@hooks/layout/useStyles';
import { DayChangesCard } from '../DayChanges/DayChangesCard';
import { NextVisitCard } from './NextVisitCard';
import { VisitList } from './VisitList';

/** The user's visits, under the changes to their day and the visit to start next. */
export function OwnVisitList({ visitList, daySelection, onSchedule }) {
  const { visits, listedVisitsById, deskVisits } = visitList;
  const { t } = useTranslation('visits');
  const styles = useStyles(createStyles);
  const nowMs = useNow();
  const nextVisit = useMemo(() => findNextVisit(visits, nowMs), [visits, nowMs]);
  // The card owns the sheets of Start travel, so it keeps its visit until they close, whatever sync brings meanwhile.
  const [startingVisitId, setStartingVisitId] = useState(null);
  const startingVisit = listedVisitsById.get(startingVisitId);
  const listedVisit = startingVisit?.visit.status === 'scheduled' ? startingVisit : listedVisitsById.get(nextVisit?.id);
  const nextVisitId = listedVisit?.visit.id;

  return (
    <VisitList
      visitList={visitList}
      daySelection={daySelection}
      nextVisitId={nextVisitId}
      hasFloatingButton
      header={
        <>
          <DayChangesCard style={styles.changes} />
          {listedVisit && (
            <NextVisitCard
              key={nextVisitId}
              listedVisit={listedVisit}
              nowMs={nowMs}
              onStartingChange={setStartingVisitId}
            />
          )}
        </>
      }
      emptyState={{ message: t(deskVisits.length > 0 ? 'list.emptyMineMessage' : 'list.emptyMessage'), onSchedule }}
    />
  );
}

function createStyles({ spacing }) {
  return { changes: { marginBottom: spacing.sm } };
}
