import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { TextField } from '@components/molecules/TextField';
import { ClosedTicketNotice } from '@components/organisms/ClosedTicketNotice';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { createTextSchema } from '@formatters/inputSchemas';
import { useTaskCommands } from '@hooks/useTasks';
import { LIMITS } from '@waydesk/domain';

const taskSchema = object({
  text: createTextSchema({ ...LIMITS.taskText, requiredKey: 'tickets:tasks.textRequired' }),
});

/** Renames `task`, or adds a task without one. */
export function TaskSheet({ ticketId, task, onDismiss }) {
  const { t } = useTranslation('tickets');
  const { addTask, renameTask } = useTaskCommands();

  return (
    <FormSheet
      title={t(task ? 'tasks.rename' : 'tasks.add')}
      initialValues={{ text: task?.text ?? '' }}
      validationSchema={taskSchema}
      submitLabel={t('tasks.save')}
      onSubmit={({ text }) => (task ? renameTask(task, text) : addTask(ticketId, text))}
      onDismiss={onDismiss}
    >
      {(form) => (
        <>
          <ClosedTicketNotice ticketId={ticketId} />
          <TextField
            name="text"
            label={t('tasks.text')}
            lineCount={2}
            autoFocus
            enterKeyHint="done"
            submitBehavior="submit"
            onSubmitEditing={form.submit}
          />
        </>
      )}
    </FormSheet>
  );
}
