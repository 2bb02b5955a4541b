import { useTranslation } from 'react-i18next';
import { SelectField } from '@components/organisms/forms/SelectField';
import { buildSiteOption } from '@components/organisms/sites/siteOption';
import { useFormField } from '@hooks/forms/useFormField';
import { useChecklists } from '@hooks/records/useChecklists';
import { useSites } from '@hooks/records/useSites';

/** The form's `siteId`, where null stands for the customer's own address. */
export function PlanSiteField({ customer }) {
  const { t } = useTranslation('plans');
  const { data: sites = [] } = useSites(customer.id);
  const ownAddress = { value: null, label: t('fields.mainAddress'), description: customer.address };
  return <LinkField name="siteId" label={t('fields.site')} options={[ownAddress, ...sites.map(buildSiteOption)]} />;
}

export function PlanChecklistField() {
  const { t } = useTranslation('plans');
  const { data: checklists = [] } = useChecklists();
  const noChecklist = {
    value: null,
    label: t('fields.noChecklist'),
    description: checklists.length === 0 ? t('form.noChecklists') : undefined,
  };
  const options = checklists.map(({ id, name, tasks }) => ({
    value: id,
    label: name,
    description: t('tickets:checklists.summary', { count: tasks.length, texts: tasks.join(', ') }),
  }));
  return <LinkField name="checklistId" label={t('fields.checklist')} options={[noChecklist, ...options]} />;
}

/** A plan keeps the id of a deleted record until another is chosen. */
function LinkField({ name, options, ...fieldProps }) {
  const { t } = useTranslation('plans');
  const { value } = useFormField(name);
  const valueText = options.find((option) => option.value === value)?.label ?? t('fields.unavailable');
  return <SelectField name={name} options={options} valueText={valueText} {...fieldProps} />;
}
