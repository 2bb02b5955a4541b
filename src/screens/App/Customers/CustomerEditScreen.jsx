import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/molecules/TextField';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { FormScreen } from '@components/organisms/forms/FormScreen';
import { CustomerFields } from '@components/organisms/pickers/CustomerFields';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { customerSchema } from '@formatters/input/customerSchemas';
import { useForm } from '@hooks/forms/useForm';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useCustomerCommands } from '@hooks/records/useCustomers';
import { useRecordSnapshot } from '@hooks/records/useWorkspaceQuery';

const EDITED_FIELDS = ['name', 'address', 'phone', 'notes'];

/** Edits `customerId`, or creates a customer without it. */
export function CustomerEditScreen({ route }) {
  const customerId = route.params?.customerId;
  return customerId ? <ExistingCustomerForm customerId={customerId} /> : <CustomerForm />;
}

function ExistingCustomerForm({ customerId }) {
  const { t } = useTranslation('customers');
  const customerQuery = useRecordSnapshot('customers', customerId);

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
  const { createCustomer, updateCustomer } = useCustomerCommands();
  const edit = useRecordEdit('customers', customer, EDITED_FIELDS);
  const { name = '', address = '', phone, notes = '' } = customer ?? {};
  const form = useForm({
    initialValues: { name, address, phone: phone ?? '', notes },
    validationSchema: customerSchema,
    onSubmit: customer ? saveChanges : saveNewCustomer,
  });

  async function saveChanges(values) {
    const isSaved = await edit.saveEdit(values, updateCustomer);
    if (isSaved) navigation.goBack();
    return isSaved;
  }

  async function saveNewCustomer(values) {
    navigation.replace('CustomerDetail', { customerId: await createCustomer(values) });
  }

  return (
    <FormScreen form={form} title={t(customer ? 'form.editTitle' : 'form.newTitle')} submitLabel={t('form.save')}>
      <ConcurrentChanges edit={edit} />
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
