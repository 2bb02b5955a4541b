import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createPinFinder, flattenPin } from '@calculations/sitePin';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { DeleteButton } from '@components/organisms/forms/DeleteButton';
import { FormScreen } from '@components/organisms/forms/FormScreen';
import { useServices } from '@context/ServicesContext';
import { showToast } from '@hooks/actions/toast';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useForm } from '@hooks/forms/useForm';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useHasVisitEntries, useVisitCommands } from '@hooks/records/useVisits';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { isVisitUnused, listLockedVisitFields, RESOURCE_DEFINITIONS } from '@waydesk/domain';
import { useFinishedTicket } from './useFinishedTicket';
import { VisitFields } from './VisitFields';
import { buildInitialValues, visitSchema } from './visitFormValues';

const EDITED_FIELDS = RESOURCE_DEFINITIONS.visits.creationFields;

/** @param {{ title: string, records: object }} props `records` is the result of `useVisitFormRecords` */
export function VisitForm({ title, records }) {
  const { t } = useTranslation('visits');
  const { clock } = useServices();
  const { formatDayAndTime } = useFormatters();
  const navigation = useNavigation();
  const { createVisit, updateVisit, deleteVisit } = useVisitCommands();

  const originalVisit = records.visit;
  const visit = useRecord('visits', originalVisit?.id).data ?? originalVisit;
  const { data: hasEntries } = useHasVisitEntries(originalVisit?.id);
  const technician = useRecord('members', visit?.technicianId).data;
  const isLocked = Boolean(visit) && !isVisitUnused(visit, hasEntries);
  const lockedFields = isLocked ? listLockedVisitFields({ visit, hasEntries, technician }) : [];
  const edit = useRecordEdit('visits', originalVisit, EDITED_FIELDS);

  const [findLastPin] = useState(() => createPinFinder(records.visits, originalVisit?.id));
  const [initialValues] = useState(() => ({
    ...buildInitialValues(records, { findLastPin, nowMs: clock.now() }),
    ticketChoice: null,
  }));
  const form = useForm({ initialValues, validationSchema: visitSchema, onSubmit: visit ? saveChanges : saveNewVisit });
  const { saveWithTicket, ...finishedTicketProps } = useFinishedTicket(form, visit);

  async function saveNewVisit({ ticketChoice, newSite, ...values }) {
    const visitId = await saveWithTicket(flattenPin(values), (plan) => createVisit(plan, { newSite }));
    const isOwnVisit = values.technicianId === records.member.userId;
    const name = records.members.find((member) => member.userId === values.technicianId)?.displayName;
    const time = formatDayAndTime(values.plannedStart);
    showToast({ title: t(isOwnVisit ? 'edit.created' : 'edit.createdFor', { name }), message: time });
    // Going back would show the visit that was copied, not the new one.
    if (records.copiedVisit) navigation.replace('VisitDetail', { visitId });
    else navigation.goBack();
  }

  async function saveChanges({ ticketChoice, newSite, ...values }) {
    function updateLinkedVisit(seenVisit, plan) {
      // `plan` has no address if the user kept the one that a colleague saved meanwhile.
      const options = { newSite: 'address' in plan ? newSite : null };
      return saveWithTicket(plan, (linkedPlan) => updateVisit(seenVisit, linkedPlan, options));
    }

    if (!(await edit.saveEdit(flattenPin(values), updateLinkedVisit))) return false;
    showToast({ message: t('edit.saved') });
    navigation.goBack();
    return true;
  }

  async function deleteAndLeave() {
    await deleteVisit(visit.id);
    showToast({ message: t('edit.deleted') });
    form.allowDiscard();
    const { routes, index } = navigation.getState();
    navigation.pop(routes[index - 1]?.name === 'VisitDetail' ? 2 : 1);
  }

  return (
    <FormScreen form={form} title={title} submitLabel={t('edit.save')}>
      <ConcurrentChanges edit={edit} />
      <VisitFields
        form={form}
        visit={visit}
        lockedFields={lockedFields}
        visits={records.visits}
        findLastPin={findLastPin}
        {...finishedTicketProps}
      />
      {visit && !isLocked && (
        <DeleteButton
          label={t('edit.delete')}
          confirmTitle={t('edit.deleteTitle')}
          confirmMessage={t('edit.deleteMessage', { time: formatDayAndTime(visit.plannedStart) })}
          onDelete={deleteAndLeave}
        />
      )}
    </FormScreen>
  );
}
