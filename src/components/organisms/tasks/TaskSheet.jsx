import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { TextField } from '@components/molecules/TextField';
import { ClosedTicketNotice } from '@components/organisms/ClosedTicketNotice';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { createTextSchema } from '@formatters/input/inputSchemas';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useTaskCommands } from '@hooks/records/useTasks';
import { LIMITS } from '@waydesk/domain';

const EDITED_FIELDS = ['text'];

const taskSchema = object({
  text: createTextSchema({ ...LIMITS.taskText, requiredKey: 'tickets:tasks.textRequired' }),
});

/** Renames `task`, or adds a task without one. */
export function TaskSheet({ ticketId, task, onDismiss }) {
  const { t } = useTranslation('tickets');
  const { addTask, renameTask } = useTaskCommands();
  const edit = useRecordEdit('tasks', task, EDITED_FIELDS);

  function saveTask(values) {
    if (!task) return addTask(ticketId, values.text);
    return edit.saveEdit(values, (seenTask, { text }) => renameTask(seenTask, text));
  }

  return (
    <FormSheet
      title={t(task ? 'tasks.rename' : 'tasks.add')}
      initialValues={{ text: task?.text ?? '' }}
      validationSchema={taskSchema}
      submitLabel={t('tasks.save')}
      onSubmit={saveTask}
      onDismiss={onDismiss}
    >
      {(form) => (
        <>
          <ClosedTicketNotice ticketId={ticketId} />
          <ConcurrentChanges edit={edit} />
          <TextField
            name="text"
            label={t('tasks.text')}
            lineCount={2}
            autoFocus
            enterKeyHint="done"
            submitBehavior="submit"
            onSubmitEditing={form.submitInput}
          />
        </>
      )}
    </FormSheet>
  );
}
