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
import { useCrewMove } from './useCrewMove';
import { useFinishedTicket } from './useFinishedTicket';
import { useScheduledToast } from './useScheduledToast';
import { VisitFields } from './VisitFields';
import { buildInitialValues, visitSchema } from './visitFormValues';

const EDITED_FIELDS = RESOURCE_DEFINITIONS.visits.creationFields;

/** @param {{ title: string, records: object, prefills: object }} props `records` is the result of `useVisitFormRecords` */
export function VisitForm({ title, records, prefills }) {
  const { t } = useTranslation('visits');
  const { clock } = useServices();
  const { formatDayAndTime } = useFormatters();
  const navigation = useNavigation();
  const showScheduledToast = useScheduledToast();
  const { createVisit, updateVisit, deleteVisit } = useVisitCommands();

  const originalVisit = records.visit;
  const visit = useRecord('visits', originalVisit?.id).data ?? originalVisit;
  const { data: hasEntries } = useHasVisitEntries(originalVisit?.id);
  const isLocked = Boolean(visit) && !isVisitUnused(visit, hasEntries);
  const lockedFields = isLocked ? listLockedVisitFields({ visit, hasEntries }) : [];
  const edit = useRecordEdit('visits', originalVisit, EDITED_FIELDS);

  const [findLastPin] = useState(() => createPinFinder(records.visits, originalVisit?.id));
  const [initialValues] = useState(() => ({
    ...buildInitialValues(records, { findLastPin, nowMs: clock.now(), prefills }),
    ticketChoice: null,
    movesCrew: true,
  }));
  const form = useForm({ initialValues, validationSchema: visitSchema, onSubmit: visit ? saveChanges : saveNewVisit });
  const { saveWithTicket, ...finishedTicketProps } = useFinishedTicket(form, visit);
  const crew = useCrewMove(originalVisit, form.values);

  async function saveNewVisit({ ticketChoice, movesCrew, newSite, ...values }) {
    const visitId = await saveWithTicket(flattenPin(values), (plan) => createVisit(plan, { newSite }));
    showScheduledToast(values);
    // Going back would show the visit that was copied, not the new one.
    if (records.copiedVisit) navigation.replace('VisitDetail', { visitId });
    else navigation.goBack();
  }

  async function saveChanges({ ticketChoice, movesCrew, newSite, ...values }) {
    function updateLinkedVisit(seenVisit, plan) {
      // `plan` has no address if the user kept the one that a colleague saved meanwhile.
      const options = {
        newSite: 'address' in plan ? newSite : null,
        crewVisits: movesCrew ? crew.changeableVisits : [],
      };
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
        crew={crew}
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
