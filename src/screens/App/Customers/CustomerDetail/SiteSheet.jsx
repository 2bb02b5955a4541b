import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenPin, getVisitPin } from '@calculations/sitePin';
import { TextField } from '@components/molecules/TextField';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { DeleteButton } from '@components/organisms/forms/DeleteButton';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { PinField } from '@components/organisms/sites/PinField';
import { AccessNotesField, SiteNameField } from '@components/organisms/sites/SiteFields';
import { siteSchema } from '@formatters/input/customerSchemas';
import { showToast } from '@hooks/actions/toast';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useSiteCommands } from '@hooks/records/useSites';
import { isSameAddress } from '@waydesk/domain';

const EDITED_FIELDS = ['name', 'address', 'lat', 'lng', 'accessNotes'];

/** Edits `site`, or adds one without it. */
export function SiteSheet({ customerId, site, onDismiss }) {
  const { t } = useTranslation('customers');
  const { createSite, updateSite, deleteSite } = useSiteCommands();
  const edit = useRecordEdit('sites', site, EDITED_FIELDS);
  const addressRef = useRef(null);
  const { name = '', address = '', accessNotes = '' } = site ?? {};
  const pin = site ? getVisitPin(site) : null;

  function saveSite(formValues) {
    const values = flattenPin(formValues);
    return site ? edit.saveEdit(values, updateSite) : createSite(customerId, values);
  }

  async function deleteAndDismiss() {
    await deleteSite(site);
    onDismiss();
    showToast({ message: t('site.deleted') });
  }

  return (
    <FormSheet
      title={t(site ? 'site.edit' : 'site.add')}
      initialValues={{ name, address, pin: pin && { ...pin, address }, accessNotes }}
      validationSchema={siteSchema}
      submitLabel={t('site.save')}
      onSubmit={saveSite}
      onDismiss={onDismiss}
    >
      {({ values }) => (
        <>
          <ConcurrentChanges edit={edit} />
          <SiteNameField
            name="name"
            label={t('form.name')}
            customerId={customerId}
            siteId={site?.id}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => addressRef.current.focus()}
          />
          <TextField
            ref={addressRef}
            name="address"
            label={t('form.address')}
            hint={site && !isSameAddress(address, values.address) ? t('site.keptByVisits') : undefined}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <PinField name="pin" address={values.address} />
          <AccessNotesField name="accessNotes" />
          {site && (
            <DeleteButton
              label={t('site.delete')}
              confirmTitle={t('site.deleteTitle')}
              confirmMessage={t('site.deleteMessage', { name })}
              onDelete={deleteAndDismiss}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
