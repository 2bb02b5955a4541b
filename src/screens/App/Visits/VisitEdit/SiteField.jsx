import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OutlinedButton } from '@components/molecules/OutlinedButton';
import { SelectSheet } from '@components/organisms/overlays/SelectSheet';
import { buildSiteOption } from '@components/organisms/sites/siteOption';

const MAIN_ADDRESS = 'mainAddress';

/** Chooses between the customer's own address and their sites. `location` is the result of `useVisitLocation`. */
export function SiteField({ location: { customer, sites, site, isMainAddress, selectSite } }) {
  const { t } = useTranslation('visits');
  const [isOpen, setIsOpen] = useState(false);
  const mainOption = { value: MAIN_ADDRESS, label: t('site.mainAddress'), description: customer?.address };
  const options = [mainOption, ...sites.map(buildSiteOption)];
  const value = isMainAddress ? MAIN_ADDRESS : site?.id;

  return (
    <>
      <OutlinedButton
        label={t('site.label')}
        valueText={options.find((option) => option.value === value)?.label ?? t('site.otherAddress')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('site.label')}
          options={options}
          value={value}
          searchPlaceholder={t('site.search')}
          onSelect={(nextValue) => nextValue !== value && selectSite(nextValue)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
