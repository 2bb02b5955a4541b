import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@components/organisms/forms/SelectField';
import { useFormField } from '@hooks/forms/useFormField';
import { useCustomerPicker } from './CustomerPickerSheet';
import { NewCustomerSheet } from './NewCustomerSheet';

/** The form value is a customer id. `onValueChange` receives the id and the customer. */
export function CustomerField({ name, onValueChange, ...fieldProps }) {
  const { t } = useTranslation('visits');
  const field = useFormField(name);
  const picker = useCustomerPicker();
  const [newCustomerName, setNewCustomerName] = useState(null);

  function reportSelection(customerId) {
    onValueChange?.(customerId, picker.options.find((option) => option.value === customerId)?.customer);
  }

  function selectNewCustomer(customer) {
    field.setValue(customer.id);
    onValueChange?.(customer.id, customer);
  }

  return (
    <>
      <SelectField
        name={name}
        label={picker.title}
        placeholder={t('pickers.chooseCustomer')}
        options={picker.options}
        pickerProps={{ ...picker, actionLabel: t('pickers.newCustomer'), onAction: setNewCustomerName }}
        onValueChange={reportSelection}
        {...fieldProps}
      />
      {newCustomerName !== null && (
        <NewCustomerSheet
          initialName={newCustomerName}
          onCreate={selectNewCustomer}
          onDismiss={() => setNewCustomerName(null)}
        />
      )}
    </>
  );
}
