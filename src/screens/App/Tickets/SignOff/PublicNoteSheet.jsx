import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { TextField } from '@components/molecules/TextField';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { createTextSchema } from '@formatters/input/inputSchemas';
import { useCommentCommands } from '@hooks/records/useComments';
import { LIMITS } from '@waydesk/domain';

const noteSchema = object({ body: createTextSchema(LIMITS.commentBody) });

export function PublicNoteSheet({ ticketId, onDismiss }) {
  const { t } = useTranslation('signOff');
  const { addComment } = useCommentCommands();

  return (
    <FormSheet
      title={t('note.title')}
      initialValues={{ body: '' }}
      validationSchema={noteSchema}
      submitLabel={t('note.submit')}
      onSubmit={({ body }) => addComment({ ticketId }, { body, internal: false })}
      onDismiss={onDismiss}
    >
      <TextField name="body" label={t('note.label')} hint={t('note.hint')} lineCount={4} autoFocus />
    </FormSheet>
  );
}
