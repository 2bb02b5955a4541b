import { useTranslation } from 'react-i18next';
import { SelectSheet } from '@components/organisms/overlays/SelectSheet';
import { showToast } from '@hooks/actions/toast';
import { useAction } from '@hooks/actions/useAction';
import { useTaskCommands } from '@hooks/records/useTasks';

/** Adds the tasks of the chosen one of `checklists` to a ticket. */
export function ChecklistSheet({ ticketId, checklists, onDismiss }) {
  const { t } = useTranslation('tickets');
  const { addMissingTasks } = useTaskCommands();
  const addition = useAction(addChecklist);
  const options = checklists.map(({ id, name, tasks }) => ({
    value: id,
    label: name,
    description: t('checklists.summary', { count: tasks.length, texts: tasks.join(', ') }),
  }));

  async function addChecklist(checklistId) {
    const { tasks } = checklists.find(({ id }) => id === checklistId);
    const addedCount = await addMissingTasks(ticketId, tasks);
    const skippedCount = tasks.length - addedCount;
    const addedText = addedCount > 0 ? t('checklists.added', { count: addedCount }) : undefined;
    if (skippedCount === 0) showToast({ message: addedText });
    else showToast({ type: 'info', title: addedText, message: t('checklists.skipped', { count: skippedCount }) });
  }

  return (
    <SelectSheet title={t('checklists.add')} options={options} onSelect={addition.runAction} onDismiss={onDismiss} />
  );
}
