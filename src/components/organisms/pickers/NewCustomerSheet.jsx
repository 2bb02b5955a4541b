import { useTranslation } from 'react-i18next';
import { isLongNumber } from '@calculations/search';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { customerSchema } from '@formatters/input/customerSchemas';
import { useCustomerCommands } from '@hooks/records/useCustomers';
import { CustomerFields } from './CustomerFields';

/**
 * Adds a customer without leaving the form that needs one. `searchText`, which found none, becomes its name or phone.
 * `onCreate` receives its `id` and fields.
 */
export function NewCustomerSheet({ searchText, onCreate, onDismiss }) {
  const { t } = useTranslation('customers');
  const { createCustomer } = useCustomerCommands();

  async function saveCustomer(values) {
    onCreate({ id: await createCustomer(values), ...values });
  }

  return (
    <FormSheet
      title={t('form.newTitle')}
      initialValues={{
        name: '',
        address: '',
        phone: '',
        notes: '',
        [isLongNumber(searchText) ? 'phone' : 'name']: searchText,
      }}
      validationSchema={customerSchema}
      submitLabel={t('form.save')}
      onSubmit={saveCustomer}
      onDismiss={onDismiss}
    >
      <CustomerFields />
    </FormSheet>
  );
}
