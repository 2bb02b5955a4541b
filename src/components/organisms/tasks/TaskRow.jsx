import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@components/molecules/CheckboxRow';
import { SyncMark } from '@components/molecules/StatusChips';
import { OverflowMenu } from '@components/organisms/overlays/OverflowMenu';
import { useActionHandler } from '@hooks/actions/useAction';
import { useConfirmDeletion } from '@hooks/actions/useConfirmDeletion';
import { useTaskCommands } from '@hooks/records/useTasks';
import { useTaskTick } from './useTaskTick';

export const TaskRow = memo(function TaskRow({ task, isReadOnly, onRename }) {
  const { t } = useTranslation('tickets');
  const confirmDeletion = useConfirmDeletion();
  const { deleteTask } = useTaskCommands();
  const { isDone, isSaving, handleChange } = useTaskTick(task);
  const handleDelete = useActionHandler(deleteIfConfirmed);

  async function deleteIfConfirmed() {
    if (await confirmDeletion({ title: t('tasks.deleteTitle'), message: task.text })) await deleteTask(task);
  }

  const menu = (
    <OverflowMenu
      title={task.text}
      label={t('tasks.actions', { text: task.text })}
      items={[
        { label: t('tasks.rename'), icon: faPen, onPress: () => onRename(task) },
        { label: t('tasks.delete'), icon: faTrash, isDestructive: true, onPress: handleDelete },
      ]}
    />
  );

  // `disabled` in place of `isDisabled` keeps a read-only task at full contrast.
  return (
    <CheckboxRow
      label={task.text}
      titleColor={task.done ? 'onSurfaceSubtle' : undefined}
      isChecked={isDone}
      isSaving={isSaving}
      disabled={isReadOnly}
      onChange={handleChange}
      status={<SyncMark syncState={task.syncState} />}
      actions={isReadOnly ? undefined : menu}
    />
  );
});
