import { useTranslation } from 'react-i18next';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { customerSchema } from '@formatters/input/customerSchemas';
import { useCustomerCommands } from '@hooks/records/useCustomers';
import { CustomerFields } from './CustomerFields';

/** Adds a customer without leaving the form that needs one. `onCreate` receives its `id` and fields. */
export function NewCustomerSheet({ initialName, onCreate, onDismiss }) {
  const { t } = useTranslation('customers');
  const { createCustomer } = useCustomerCommands();

  async function saveCustomer(values) {
    onCreate({ id: await createCustomer(values), ...values });
  }

  return (
    <FormSheet
      title={t('form.newTitle')}
      initialValues={{ name: initialName, address: '', phone: '', notes: '' }}
      validationSchema={customerSchema}
      submitLabel={t('form.save')}
      onSubmit={saveCustomer}
      onDismiss={onDismiss}
    >
      <CustomerFields />
    </FormSheet>
  );
}
