import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@components/atoms/Avatar';
import { PickerSheet } from '@components/organisms/overlays/PickerSheet';
import { useCustomerSearchRows } from '@hooks/records/useCustomers';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';

/** Returns the PickerSheet props that choose a customer. Each option also holds its `customer`. */
export function useCustomerPicker() {
  const { t } = useTranslation('visits');
  const { data: rows } = useCustomerSearchRows();
  const isLoaded = useIsDownloaded(['customers']) && Boolean(rows);
  const options = useMemo(() => (rows ?? []).map(buildOption), [rows]);

  return {
    title: t('words.customer'),
    options,
    searchPlaceholder: t('pickers.searchCustomers'),
    emptyMessage: t(isLoaded ? 'pickers.noCustomers' : 'states.loading'),
  };
}

function buildOption({ customer, details }) {
  return {
    value: customer.id,
    label: customer.name,
    description: customer.address,
    details,
    leading: <Avatar name={customer.name} shape="square" size={36} />,
    customer,
  };
}

export function CustomerPickerSheet(sheetProps) {
  return <PickerSheet {...useCustomerPicker()} {...sheetProps} />;
}
