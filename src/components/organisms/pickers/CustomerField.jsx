import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@components/organisms/forms/SelectField';
import { useFormField } from '@hooks/forms/useFormField';
import { useCustomerPicker } from './CustomerPickerSheet';
import { NewCustomerSheet } from './NewCustomerSheet';

/** The form value is a customer id. `onValueChange` receives the id and the customer. */
export function CustomerField({ name, autoFocusSearch, onValueChange, ...fieldProps }) {
  const { t } = useTranslation('visits');
  const field = useFormField(name);
  const picker = useCustomerPicker();
  const [newCustomerText, setNewCustomerText] = useState(null);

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
        pickerProps={{
          ...picker,
          autoFocusSearch,
          actionLabel: t('pickers.newCustomer'),
          onAction: setNewCustomerText,
        }}
        onValueChange={reportSelection}
        {...fieldProps}
      />
      {newCustomerText !== null && (
        <NewCustomerSheet
          searchText={newCustomerText}
          onCreate={selectNewCustomer}
          onDismiss={() => setNewCustomerText(null)}
        />
      )}
    </>
  );
}
