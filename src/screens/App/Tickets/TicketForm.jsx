import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Notice } from '@components/molecules/Notice';
import { TextField } from '@components/molecules/TextField';
import { ClosedTicketNotice } from '@components/organisms/ClosedTicketNotice';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { FormScreen } from '@components/organisms/forms/FormScreen';
import { CustomerField } from '@components/organisms/pickers/CustomerField';
import { MemberField } from '@components/organisms/pickers/MemberField';
import { createRequiredSchema, createTextSchema } from '@formatters/input/inputSchemas';
import { useForm } from '@hooks/forms/useForm';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useTicketCommands } from '@hooks/records/useTickets';
import { LIMITS } from '@waydesk/domain';
import { ChipGroup } from './ChipGroup';
import { buildPriorityOptions } from './ticketOptions';

const EDITED_FIELDS = ['title', 'description', 'priority', 'assigneeId'];

const ticketSchema = object({
  customerId: createRequiredSchema('tickets:form.chooseCustomer'),
  title: createTextSchema({ ...LIMITS.ticketTitle, requiredKey: 'tickets:form.titleRequired' }),
  description: createTextSchema(LIMITS.ticketDescription),
});

export function TicketForm({ title, ticket, visitId, customerId = null }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { userId } = useCurrentMember();
  const { createTicket, updateTicket } = useTicketCommands();
  const descriptionRef = useRef(null);
  const isCustomerLocked = Boolean(ticket || visitId);
  const edit = useRecordEdit('tickets', ticket, EDITED_FIELDS);
  const form = useForm({
    initialValues: getInitialValues(edit.openedRecord ?? { customerId, assigneeId: visitId ? userId : null }),
    validationSchema: ticketSchema,
    onSubmit: ticket ? saveChanges : saveNewTicket,
  });

  async function saveChanges(values) {
    const isSaved = await edit.saveEdit(values, updateTicket);
    if (isSaved) navigation.goBack();
    return isSaved;
  }

  async function saveNewTicket(values) {
    if (visitId) {
      await createTicket({ ...values, visitId });
      navigation.goBack();
    } else {
      navigation.replace('TicketDetail', { ticketId: await createTicket(values) });
    }
  }

  return (
    <FormScreen form={form} title={title} submitLabel={t(ticket ? 'form.save' : 'form.create')}>
      <ClosedTicketNotice ticketId={ticket?.id} />
      <ConcurrentChanges edit={edit} />
      {visitId && <Notice message={t('form.linkedToVisit')} />}
      <CustomerField name="customerId" isDisabled={isCustomerLocked} icon={isCustomerLocked ? faLock : undefined} />
      <TextField
        name="title"
        label={t('fields.title')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionRef.current.focus()}
      />
      <TextField
        ref={descriptionRef}
        name="description"
        label={t('fields.optional', { label: t('fields.description') })}
        lineCount={4}
      />
      <ChipGroup
        title={t('fields.priority')}
        options={buildPriorityOptions(t)}
        value={form.values.priority}
        onChange={(priority) => form.setFieldValue('priority', priority)}
      />
      <MemberField name="assigneeId" label={t('fields.assignee')} placeholder={t('words.unassigned')} isClearable />
    </FormScreen>
  );
}

function getInitialValues({ customerId, title = '', description = '', priority = 'normal', assigneeId }) {
  return { customerId, title, description, priority, assigneeId };
}
