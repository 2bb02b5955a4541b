import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { lazy } from 'yup';
import { createPinFinder, flattenPin } from '@calculations/sitePin';
import { RowGroup } from '@components/molecules/RowGroup';
import { SwitchRow } from '@components/molecules/SwitchRow';
import { FormScreen } from '@components/organisms/forms/FormScreen';
import { useServices } from '@context/ServicesContext';
import { createRequiredSchema } from '@formatters/input/inputSchemas';
import { useForm } from '@hooks/forms/useForm';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useTicketCommands } from '@hooks/records/useTickets';
import { useVisitSchedule } from '@hooks/records/useVisits';
import { isManager } from '@waydesk/domain';
import { LocationFields } from '../Visits/VisitEdit/LocationFields';
import { ScheduleFields } from '../Visits/VisitEdit/ScheduleFields';
import { useScheduledToast } from '../Visits/VisitEdit/useScheduledToast';
import { useVisitLocation } from '../Visits/VisitEdit/useVisitLocation';
import { changeSite, suggestPlannedTimes, visitSchema } from '../Visits/VisitEdit/visitFormValues';
import { getTicketValues, TicketFields, ticketSchema } from './TicketFields';

const NO_VISITS = [];

const scheduledTicketSchema = visitSchema
  .omit(['notes'])
  .concat(ticketSchema)
  .shape({ technicianId: createRequiredSchema('dispatch:ticket.technicianRequired') });
const newTicketSchema = lazy(({ hasVisit }) => (hasVisit ? scheduledTicketSchema : ticketSchema));

const INITIAL_VISIT_VALUES = {
  hasVisit: false,
  technicianId: null,
  siteId: null,
  newSite: null,
  address: '',
  pin: null,
  plannedStart: null,
  plannedEnd: null,
};

/** Creates a ticket, and with it a first visit if the user asks for one. */
export function NewTicketForm({ title, customerId = null }) {
  const { t } = useTranslation('dispatch');
  const navigation = useNavigation();
  const { clock } = useServices();
  const member = useCurrentMember();
  const { createTicket, createTicketWithVisit } = useTicketCommands();
  const showScheduledToast = useScheduledToast();
  const visits = useVisitSchedule().data?.visits ?? NO_VISITS;
  const findLastPin = useMemo(() => createPinFinder(visits), [visits]);
  const form = useForm({
    initialValues: { ...getTicketValues({ customerId }), ...INITIAL_VISIT_VALUES },
    validationSchema: newTicketSchema,
    onSubmit: saveTicket,
  });
  const location = useVisitLocation(form, { visits, findLastPin });
  const { values, setValues } = form;

  /** The visit's fields keep their input while they are hidden. */
  function toggleVisit(hasVisit) {
    const technicianId = isManager(member) ? (values.technicianId ?? values.assigneeId) : member.userId;
    const nextValues = { ...values, hasVisit, technicianId };
    if (values.plannedStart) return setValues(nextValues);
    const times = suggestPlannedTimes(visits, technicianId, clock.now());
    return setValues(changeSite({ ...nextValues, ...times }, { customer: location.customer }, findLastPin));
  }

  async function saveTicket(savedValues) {
    const ticketId = await (savedValues.hasVisit ? saveWithVisit(savedValues) : createTicket(savedValues));
    navigation.replace('TicketDetail', { ticketId });
  }

  async function saveWithVisit({ newSite, ...savedValues }) {
    const ticketId = await createTicketWithVisit(savedValues, flattenPin(savedValues), { newSite });
    showScheduledToast(savedValues);
    return ticketId;
  }

  return (
    <FormScreen form={form} title={title} submitLabel={t(values.hasVisit ? 'ticket.submit' : 'tickets:form.create')}>
      <TicketFields form={form} hasAssignee={!values.hasVisit} onCustomerChange={location.selectCustomer} />
      <RowGroup>
        <SwitchRow
          icon={faCalendarPlus}
          label={t('ticket.schedule')}
          subtitle={t(isManager(member) ? 'ticket.hint' : 'ticket.ownHint')}
          isOn={values.hasVisit}
          onChange={toggleVisit}
        />
      </RowGroup>
      {values.hasVisit && (
        <>
          <ScheduleFields form={form} technicianFieldProps={{ placeholder: t('ticket.chooseTechnician') }} />
          <LocationFields form={form} location={location} />
        </>
      )}
    </FormScreen>
  );
}
