import { useTranslation } from 'react-i18next';
import { SelectField } from '@components/organisms/forms/SelectField';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useFormField } from '@hooks/forms/useFormField';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { useTicketPicker } from './TicketPickerSheet';

/** An optional ticket of `customerId`. The form value is its id, or null. */
export function TicketField({ name, customerId, isDisabled, ...fieldProps }) {
  const { t } = useTranslation('visits');
  const { formatTicketLabel } = useFormatters();
  const picker = useTicketPicker(customerId);
  // The options wait for every ticket of the desk to load; the selected one is read by id.
  const { data: ticket } = useRecord('tickets', useFormField(name).value);

  return (
    <SelectField
      name={name}
      label={t('fields.optional', { label: picker.title })}
      placeholder={t(customerId ? 'pickers.chooseTicket' : 'pickers.chooseCustomerFirst')}
      valueText={ticket ? formatTicketLabel(ticket) : undefined}
      options={picker.options}
      pickerProps={picker}
      isClearable
      isDisabled={isDisabled || !customerId}
      {...fieldProps}
    />
  );
}
