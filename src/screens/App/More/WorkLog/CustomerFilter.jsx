import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '@components/molecules/FilterChip';
import { CustomerPickerSheet } from '@components/organisms/pickers/CustomerPickerSheet';
import { useRecord } from '@hooks/records/useWorkspaceQuery';

/** `customerId` is null for every customer. */
export function CustomerFilter({ customerId, onChange }) {
  const { t } = useTranslation('workLog');
  const customer = useRecord('customers', customerId).data;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FilterChip
        icon={faBuilding}
        label={customerId ? (customer?.name ?? t('words.customer')) : t('work:allCustomers')}
        isSelected={Boolean(customerId)}
        onPress={() => setIsOpen(true)}
        onClear={customerId ? () => onChange(null) : undefined}
      />
      {isOpen && <CustomerPickerSheet value={customerId} onSelect={onChange} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
