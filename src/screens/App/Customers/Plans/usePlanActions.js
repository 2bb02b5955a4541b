import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { showToast } from '@hooks/actions/toast';
import { useAction } from '@hooks/actions/useAction';
import { usePlanCommands } from '@hooks/records/usePlans';
import { OCCURRENCE_LEAD_DAYS } from '@waydesk/domain';

/**
 * Each action says what will happen, and asks before it changes `plan`.
 * @returns {Record<'pause'|'resume'|'end'|'delete', { label: string, icon: object, isDestructive: boolean, onPress: Function }>}
 */
export function usePlanActions(plan) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { updatePlan, endPlan, deletePlan } = usePlanCommands();
  const { runAction } = useAction(runIfConfirmed);

  async function runIfConfirmed(name, dialogProps, runCommand) {
    const isConfirmed = await confirm({
      title: t(`${name}.title`),
      message: t(`${name}.message`, { days: OCCURRENCE_LEAD_DAYS }),
      confirmLabel: t(`${name}.confirm`),
      ...dialogProps,
    });
    if (!isConfirmed) return;
    await runCommand();
    showToast({ message: t(`${name}.done`) });
  }

  function buildAction(name, dialogProps, runCommand) {
    return { label: t(`${name}.action`), ...dialogProps, onPress: () => runAction(name, dialogProps, runCommand) };
  }

  function leaveAndDelete() {
    // Leaving first keeps "No longer available" from showing while the screen slides out.
    navigation.goBack();
    return deletePlan(plan);
  }

  return {
    pause: buildAction('pause', { icon: faPause }, () => updatePlan(plan, { paused: true })),
    resume: buildAction('resume', { icon: faPlay }, () => updatePlan(plan, { paused: false })),
    end: buildAction('end', { icon: faFlagCheckered }, () => endPlan(plan)),
    delete: buildAction('delete', { icon: faTrash, isDestructive: true }, leaveAndDelete),
  };
}
