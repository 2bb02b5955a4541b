import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { ClosedTicketNotice } from '@components/organisms/ClosedTicketNotice';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { FormScreen } from '@components/organisms/forms/FormScreen';
import { useForm } from '@hooks/forms/useForm';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useTicketCommands } from '@hooks/records/useTickets';
import { getTicketValues, TicketFields, ticketSchema } from './TicketFields';

const EDITED_FIELDS = ['title', 'description', 'priority', 'assigneeId'];

/** Edits `ticket`, or creates the ticket of `visitId`. */
export function TicketForm({ title, ticket, visitId, customerId }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { userId } = useCurrentMember();
  const { createTicket, updateTicket } = useTicketCommands();
  const edit = useRecordEdit('tickets', ticket, EDITED_FIELDS);
  const form = useForm({
    initialValues: getTicketValues(edit.openedRecord ?? { customerId, assigneeId: userId }),
    validationSchema: ticketSchema,
    onSubmit: ticket ? saveChanges : saveNewTicket,
  });

  async function saveChanges(values) {
    const isSaved = await edit.saveEdit(values, updateTicket);
    if (isSaved) navigation.goBack();
    return isSaved;
  }

  async function saveNewTicket(values) {
    await createTicket({ ...values, visitId });
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={title} submitLabel={t(ticket ? 'form.save' : 'form.create')}>
      <ClosedTicketNotice ticketId={ticket?.id} />
      <ConcurrentChanges edit={edit} />
      {visitId && <Notice message={t('form.linkedToVisit')} />}
      <TicketFields form={form} />
    </FormScreen>
  );
}
