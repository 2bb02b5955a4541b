import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useActiveVisit } from '@hooks/records/useVisitProgress';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { InterruptionSheet } from './InterruptionSheet';

const OPEN_VISIT = 'openVisit';

/** Lets the user finish their active visit in order to start another. The caller renders `interruptionSheet`. */
export function useVisitInterruption() {
  const { t } = useTranslation('completion');
  const confirm = useConfirm();
  const { openVisit } = useRecordNavigation();
  const { data: activeVisit } = useActiveVisit();
  const { data: activeCustomer } = useRecord('customers', activeVisit?.customerId);
  // It holds the visit, which stops being the active one while its sheet is still closing.
  const [sheet, setSheet] = useState(null);
  const isFinishedRef = useRef(false);
  const customerName = activeCustomer?.name ?? activeVisit?.address;

  /** Resolves to true if no visit is active, or the user wants to finish it. */
  async function confirmInterruption() {
    if (!activeVisit) return true;
    const decision = await confirm({
      icon: faRoute,
      title: t('interruption.title'),
      message: t(`interruption.message.${activeVisit.status}`, { customer: customerName }),
      confirmLabel: t('interruption.finish'),
      alternative: { label: t('interruption.open'), result: OPEN_VISIT },
      cancelLabel: t('interruption.notNow'),
    });
    if (decision === OPEN_VISIT) openVisit(activeVisit.id);
    return decision === true;
  }

  /** Resolves to whether no visit is active any more, once the sheet has closed. */
  async function finishActiveVisit() {
    if (!activeVisit) return true;
    isFinishedRef.current = false;
    await new Promise((resolve) => setSheet({ visit: activeVisit, customerName, onDismiss: resolve }));
    setSheet(null);
    return isFinishedRef.current;
  }

  function markFinished() {
    isFinishedRef.current = true;
  }

  const interruptionSheet = sheet && <InterruptionSheet {...sheet} onFinished={markFinished} />;
  return { confirmInterruption, finishActiveVisit, interruptionSheet };
}
