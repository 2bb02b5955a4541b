import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { TextField } from '@components/molecules/TextField';
import { useFormField } from '@hooks/forms/useFormField';
import { useSites } from '@hooks/records/useSites';
import { getNameKey } from '@waydesk/domain';

/** Warns when a site of `customerId` other than `siteId` has the same name. */
export function SiteNameField({ name, customerId, siteId, ...inputProps }) {
  const { t } = useTranslation('customers');
  const { isSubmitting, hasUnsavedInput } = useFormikContext();
  const { data: sites = [] } = useSites(customerId);
  const nameKey = getNameKey(useFormField(name).value ?? '');
  const isDuplicate = sites.some((site) => site.id !== siteId && getNameKey(site.name) === nameKey);
  // A site that this form has just saved would otherwise match itself.
  const hasWarning = isDuplicate && !isSubmitting && hasUnsavedInput();

  return (
    <>
      <TextField
        name={name}
        placeholder={t('site.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        {...inputProps}
      />
      {hasWarning && <Notice type="warning" message={t('site.duplicateName')} />}
    </>
  );
}

export function AccessNotesField({ name }) {
  const { t } = useTranslation('customers');

  return (
    <TextField
      name={name}
      label={t('fields.optional', { label: t('site.accessNotes') })}
      placeholder={t('site.accessNotesPlaceholder')}
      hint={t('site.accessNotesHint')}
      lineCount={3}
    />
  );
}
