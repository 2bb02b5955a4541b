import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/molecules/TextField';
import { DurationInput } from '@components/organisms/entries/DurationField';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { DateField } from '@components/organisms/forms/DateField';
import { DateTimeField } from '@components/organisms/forms/DateTimeField';
import { FormScreen } from '@components/organisms/forms/FormScreen';
import { TechnicianField } from '@components/organisms/schedule/TechnicianField';
import { useServices } from '@context/ServicesContext';
import { createPlanSchema } from '@formatters/input/planSchema';
import { showToast } from '@hooks/actions/toast';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useForm } from '@hooks/forms/useForm';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { usePlanCommands, usePlanDetails } from '@hooks/records/usePlans';
import { pickFields } from '@waydesk/domain';
import { IntervalField } from './IntervalField';
import { PlanChecklistField, PlanSiteField } from './PlanLinkFields';
import { PlanPreview } from './PlanPreview';
import { usePlanPreview } from './usePlanPreview';

const DEFAULT_START_HOUR = 9;
const DEFAULT_VALUES = {
  title: '',
  siteId: null,
  technicianId: null,
  checklistId: null,
  firstStart: null,
  durationMinutes: 60,
  intervalCount: 1,
  intervalUnit: 'month',
  endDate: null,
};
const EDITED_FIELDS = Object.keys(DEFAULT_VALUES);

/** Edits `plan`, or adds one without it. */
export function PlanForm({ title, customer, plan }) {
  const { t } = useTranslation('plans');
  const { formatDuration } = useFormatters();
  const { clock } = useServices();
  const navigation = useNavigation();
  const { createPlan, updatePlan } = usePlanCommands();
  const edit = useRecordEdit('maintenance-plans', plan, EDITED_FIELDS);
  const [initialValues] = useState(buildInitialValues);
  const form = useForm({ initialValues, validationSchema: createPlanSchema(plan), onSubmit: savePlan });
  const preview = usePlanPreview(form.values);
  const ownVisits = usePlanDetails(customer.id).data?.find((details) => details.plan.id === plan?.id)?.visits;

  function buildNextVisit() {
    const { firstStart, siteId } = form.values;
    const plannedStart = preview.starts?.[0] ?? firstStart;
    const plannedEnd = addMinutes(
      plannedStart,
      preview.durationMinutes ?? DEFAULT_VALUES.durationMinutes,
    ).toISOString();
    return { customerId: customer.id, siteId, address: '', plannedStart, plannedEnd };
  }

  function buildInitialValues() {
    const firstStart = setHours(startOfDay(addDays(clock.now(), 1)), DEFAULT_START_HOUR).toISOString();
    const record = plan ? pickFields(plan, EDITED_FIELDS) : { ...DEFAULT_VALUES, firstStart };
    return {
      ...record,
      durationMinutes: formatDuration(record.durationMinutes),
      intervalCount: String(record.intervalCount),
    };
  }

  async function savePlan(input) {
    const planValues = { ...input, intervalCount: Number(input.intervalCount) };
    if (!plan) await createPlan(customer.id, planValues);
    else if (!(await edit.saveEdit(planValues, updatePlan))) return false;
    navigation.goBack();
    showToast({ message: t('form.saved') });
    return true;
  }

  return (
    <FormScreen form={form} title={title} submitLabel={t('form.save')}>
      <ConcurrentChanges edit={edit} />
      <TextField name="title" label={t('fields.title')} placeholder={t('form.titlePlaceholder')} enterKeyHint="done" />
      <PlanSiteField customer={customer} />
      <DateTimeField name="firstStart" label={t('fields.firstStart')} />
      <DurationInput name="durationMinutes" label={t('fields.duration')} />
      <TechnicianField
        name="technicianId"
        label={t('fields.technician')}
        plan={buildNextVisit()}
        ignoredVisitIds={ownVisits?.map(({ id }) => id)}
      />
      <PlanChecklistField />
      <IntervalField />
      <DateField name="endDate" label={t('fields.endDate')} placeholder={t('fields.noEndDate')} isClearable />
      <PlanPreview preview={preview} isNew={!plan} />
    </FormScreen>
  );
}
