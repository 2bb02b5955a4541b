import { LIMITS } from '@waydesk/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { TextField } from '@components/molecules/TextField';
import { createTextSchema } from '@formatters/inputSchemas';
import { useCreateCustomer } from '@hooks/useCustomers';

import { FormSheet } from './FormSheet';

const newCustomerSchema = object({
  name: createTextSchema(LIMITS.customerName),
  address: createTextSchema(LIMITS.address),
});

/** Adds a customer without leaving the form that needs one. `onCreate` receives `{ id, name, address }`. */
export function NewCustomerSheet({ initialName, onCreate, onDismiss }) {
  const { t } = useTranslation('visits');
  const createCustomer = useCreateCustomer();
  const addressRef = useRef(null);

  async function saveCustomer(values) {
    const id = await createCustomer({ ...values, phone: null, notes: '' });
    onCreate({ id, ...values });
  }

  return (
    <FormSheet
      title={t('pickers.newCustomer')}
      initialValues={{ name: initialName, address: '' }}
      validationSchema={newCustomerSchema}
      submitLabel={t('pickers.saveCustomer')}
      onSubmit={saveCustomer}
      onDismiss={onDismiss}
    >
      <TextField
        name="name"
        label={t('pickers.customerName')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressRef.current.focus()}
      />
      <TextField
        ref={addressRef}
        name="address"
        label={t('fields.optional', { label: t('pickers.customerAddress') })}
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
