import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@components/molecules/CheckboxRow';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { TextField } from '@components/molecules/TextField';
import { PinField } from '@components/organisms/sites/PinField';
import { AccessNotesField, SiteNameField } from '@components/organisms/sites/SiteFields';
import { isSameAddress } from '@waydesk/domain';
import { SiteField } from './SiteField';

const EMPTY_SITE = { name: '', accessNotes: '' };

/** `location` is the result of `useVisitLocation`. With `canFollowSite`, a site that has moved offers its address. */
export function LocationFields({ form: { values, setFieldValue }, location, canFollowSite }) {
  const { t } = useTranslation('visits');
  const { customer, sites, site, isMainAddress } = location;
  const isNewAddress = Boolean(customer) && !site && !isMainAddress && values.address.trim() !== '';

  return (
    <>
      {sites.length > 0 && <SiteField location={location} />}
      <TextField
        name="address"
        label={t('edit.address')}
        placeholder={t('edit.addressPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onValueChange={location.enterAddress}
      />
      {canFollowSite && site && !isSameAddress(site.address, values.address) && (
        <Notice
          type="warning"
          message={t('site.moved', { name: site.name, address: site.address })}
          actionLabel={t('site.useAddress')}
          onAction={() => location.selectSite(site.id)}
        />
      )}
      <PinField name="pin" address={values.address} lastPin={location.lastPin} sitePin={site} />
      {(isNewAddress || values.newSite) && (
        <RowGroup>
          <CheckboxRow
            label={t('site.saveAsSite')}
            subtitle={t('site.saveAsSiteHint')}
            isChecked={Boolean(values.newSite)}
            onChange={(isChecked) => setFieldValue('newSite', isChecked ? EMPTY_SITE : null)}
          />
        </RowGroup>
      )}
      {values.newSite && (
        <>
          <SiteNameField
            name="newSite.name"
            label={t('site.name')}
            customerId={values.customerId}
            enterKeyHint="done"
          />
          <AccessNotesField name="newSite.accessNotes" />
        </>
      )}
    </>
  );
}
