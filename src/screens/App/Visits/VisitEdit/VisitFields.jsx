import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { TextField } from '@components/molecules/TextField';
import { CustomerField } from '@components/organisms/pickers/CustomerField';
import { TicketField } from '@components/organisms/pickers/TicketField';
import { CrewChoiceField } from '../CrewChoiceField';
import { FinishedTicketField } from './FinishedTicketField';
import { LocationFields } from './LocationFields';
import { ScheduleFields } from './ScheduleFields';
import { useVisitLocation } from './useVisitLocation';

const LOCKED_FIELD_PROPS = { isDisabled: true, icon: faLock };

/** `visit` is the stored visit, or null for a new one. `crew` is the result of `useCrewMove`. */
export function VisitFields({ form, visit, visits, lockedFields, findLastPin, crew, finishedTicket, followUpTitle }) {
  const { t } = useTranslation('visits');
  const location = useVisitLocation(form, { visits, findLastPin });
  const { values } = form;

  // The visit can start while the form is open. A field that was changed by then stays enabled, to be changed back.
  function getLockProps(name) {
    return lockedFields.includes(name) && visit[name] === values[name] ? LOCKED_FIELD_PROPS : {};
  }

  return (
    <>
      {lockedFields.length > 0 && (
        <Notice
          type="neutral"
          icon={faLock}
          message={t(visit.status === 'scheduled' ? 'edit.lockedByEntries' : 'edit.lockedByStatus')}
        />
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
      <LocationFields form={form} location={location} canFollowSite={visit?.status === 'scheduled'} />
      <ScheduleFields form={form} visit={visit} technicianFieldProps={getLockProps('technicianId')} />
      <CrewChoiceField name="movesCrew" change="move" {...crew} />
      <TextField name="notes" label={t('words.notes')} placeholder={t('edit.notesPlaceholder')} lineCount={3} />
    </>
  );
}
