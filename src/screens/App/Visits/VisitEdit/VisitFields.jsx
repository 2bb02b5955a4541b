import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { TextField } from '@components/molecules/TextField';
import { DateTimeField } from '@components/organisms/forms/DateTimeField';
import { CustomerField } from '@components/organisms/pickers/CustomerField';
import { MemberField } from '@components/organisms/pickers/MemberField';
import { TicketField } from '@components/organisms/pickers/TicketField';
import { VisitOverlapNotice } from '@components/organisms/VisitOverlapNotice';
import { useCurrentMember } from '@hooks/records/useMembers';
import { isManager } from '@waydesk/domain';
import { FinishedTicketField } from './FinishedTicketField';
import { LocationFields } from './LocationFields';
import { useVisitLocation } from './useVisitLocation';
import { moveStart } from './visitFormValues';

const LOCKED_FIELD_PROPS = { isDisabled: true, icon: faLock };

/** `visit` is the stored visit, or null for a new one. */
export function VisitFields({ form, visit, visits, lockedFields, findLastPin, finishedTicket, followUpTitle }) {
  const { t } = useTranslation('visits');
  const member = useCurrentMember();
  const location = useVisitLocation(form, { visits, findLastPin });
  const { values, setValues } = form;

  // The visit can start while the form is open. A field that was changed by then stays enabled, to be changed back.
  function getLockProps(name) {
    return lockedFields.includes(name) && visit[name] === values[name] ? LOCKED_FIELD_PROPS : {};
  }

  return (
    <>
      {lockedFields.length > 0 && (
        <Notice type="neutral" icon={faLock} message={t(getLockMessageKey(visit, lockedFields))} />
      )}
      <CustomerField
        name="customerId"
        onValueChange={(_id, customer) => location.selectCustomer(customer)}
        {...getLockProps('customerId')}
      />
      <TicketField
        name="ticketId"
        customerId={values.customerId}
        onValueChange={visit ? undefined : location.selectTicket}
        {...getLockProps('ticketId')}
      />
      {finishedTicket && (
        <FinishedTicketField name="ticketChoice" ticket={finishedTicket} followUpTitle={followUpTitle} />
      )}
      {isManager(member) && (
        <MemberField name="technicianId" label={t('edit.technician')} {...getLockProps('technicianId')} />
      )}
      <LocationFields form={form} location={location} canFollowSite={visit?.status === 'scheduled'} />
      <DateTimeField
        name="plannedStart"
        label={t('edit.start')}
        onValueChange={(plannedStart) => setValues(moveStart(values, plannedStart))}
      />
      <DateTimeField name="plannedEnd" label={t('edit.end')} />
      {visit?.status !== 'cancelled' && (
        <VisitOverlapNotice
          visitId={visit?.id}
          technicianId={values.technicianId}
          plannedStart={values.plannedStart}
          plannedEnd={values.plannedEnd}
        />
      )}
      <TextField name="notes" label={t('words.notes')} placeholder={t('edit.notesPlaceholder')} lineCount={3} />
    </>
  );
}

function getLockMessageKey(visit, lockedFields) {
  if (visit.status !== 'scheduled') return 'edit.lockedByStatus';
  return lockedFields.includes('technicianId') ? 'edit.lockedByEntries' : 'edit.lockedExceptTechnician';
}
