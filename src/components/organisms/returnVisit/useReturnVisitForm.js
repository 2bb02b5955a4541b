import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestReturnStart } from '@calculations/returnVisit';
import { useServices } from '@context/ServicesContext';
import { showToast } from '@hooks/actions/toast';
import { useFormatters } from '@hooks/formatting/useFormatters';

/** The part of a form that books a return visit. Validate it with `createReturnVisitSchema`. */
export function useReturnVisitForm(visit, { isPreselected }) {
  const { t } = useTranslation('completion');
  const { clock } = useServices();
  const { formatDayAndTime } = useFormatters();
  const [initialValues] = useState(() => ({
    needsReturnVisit: isPreselected,
    returnStart: suggestReturnStart(visit, clock.now()),
    returnNotes: visit.notes,
  }));

  /** Calls `finishVisit(returnVisit)` with the booking that `values` asks for, if any, and confirms that booking. */
  async function saveWithReturnVisit({ needsReturnVisit, returnStart, returnNotes }, finishVisit) {
    await finishVisit(needsReturnVisit ? { plannedStart: returnStart, notes: returnNotes } : undefined);
    if (needsReturnVisit) showToast({ message: t('returnVisit.booked', { time: formatDayAndTime(returnStart) }) });
  }

  return { initialValues, saveWithReturnVisit };
}
