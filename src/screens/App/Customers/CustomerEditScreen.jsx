import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/molecules/TextField';
import { FormScreen } from '@components/organisms/forms/FormScreen';
import { CustomerFields } from '@components/organisms/pickers/CustomerFields';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { customerSchema } from '@formatters/customerSchemas';
import { useCreateCustomer, useCustomerToEdit, useUpdateCustomer } from '@hooks/useCustomers';
import { useForm } from '@hooks/useForm';

/** Edits `customerId`, or creates a customer without it. */
export function CustomerEditScreen({ route }) {
  const customerId = route.params?.customerId;
  return customerId ? <ExistingCustomerForm customerId={customerId} /> : <CustomerForm />;
}

function ExistingCustomerForm({ customerId }) {
  const { t } = useTranslation('customers');
  const customerQuery = useCustomerToEdit(customerId);

  if (customerQuery.data) {
    return <CustomerForm customer={customerQuery.data} />;
  }
  return (
    <Screen variant="close" title={t('form.editTitle')}>
      <QueryState query={customerQuery} />
    </Screen>
  );
}

function CustomerForm({ customer }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const createCustomer = useCreateCustomer();
  const updateCustomer = useUpdateCustomer();
  const { name = '', address = '', phone, notes = '' } = customer ?? {};
  const form = useForm({
    initialValues: { name, address, phone: phone ?? '', notes },
    validationSchema: customerSchema,
    onSubmit: saveCustomer,
  });

  async function saveCustomer(values) {
    if (customer) {
      await updateCustomer(customer, values);
      navigation.goBack();
    } else {
      navigation.replace('CustomerDetail', { customerId: await createCustomer(values) });
    }
  }

  return (
    <FormScreen form={form} title={t(customer ? 'form.editTitle' : 'form.newTitle')} submitLabel={t('form.save')}>
      <CustomerFields customerId={customer?.id} />
      <TextField
        name="notes"
        label={t('fields.optional', { label: t('words.notes') })}
        placeholder={t('form.notesPlaceholder')}
        lineCount={4}
      />
    </FormScreen>
  );
}
