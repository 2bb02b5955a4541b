import { useTranslation } from 'react-i18next';
import { DecimalField } from '@components/molecules/DecimalField';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { DateField } from '@components/organisms/forms/DateField';
import { DeleteButton } from '@components/organisms/forms/DeleteButton';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { useSession } from '@context/SessionContext';
import { contractSchema } from '@formatters/input/customerSchemas';
import { showToast } from '@hooks/actions/toast';
import { useToday } from '@hooks/device/useToday';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useContractCommands } from '@hooks/records/useContracts';
import { CONTRACT_TYPES } from '@waydesk/domain';
import { ContractOverlapNotice } from './ContractOverlapNotice';

const EDITED_FIELDS = ['type', 'startDate', 'endDate', 'includedHours', 'hourlyRate'];

/** Edits `contract`, or adds one without it. */
export function ContractSheet({ customerId, contract, onDismiss }) {
  const { t } = useTranslation('customers');
  const { formatDecimalInput } = useFormatters();
  const { currency } = useSession().desk;
  const today = useToday();
  const { createContract, updateContract, deleteContract } = useContractCommands();
  const edit = useRecordEdit('contracts', contract, EDITED_FIELDS);

  const initialValues = {
    type: contract?.type ?? 'time',
    startDate: contract?.startDate ?? today,
    endDate: contract?.endDate ?? null,
    includedHours: formatDecimalInput(contract?.includedHours),
    hourlyRate: formatDecimalInput(contract?.hourlyRate),
  };

  function saveContract({ includedHours, ...otherValues }) {
    const values = { ...otherValues, includedHours: includedHours === null ? null : Number(includedHours) };
    return contract ? edit.saveEdit(values, updateContract) : createContract(customerId, values);
  }

  async function deleteAndDismiss() {
    await deleteContract(contract);
    onDismiss();
    showToast({ message: t('contract.deleted') });
  }

  return (
    <FormSheet
      title={t(contract ? 'contract.edit' : 'contract.add')}
      initialValues={initialValues}
      validationSchema={contractSchema}
      submitLabel={t('contract.save')}
      onSubmit={saveContract}
      onDismiss={onDismiss}
    >
      {(form) => (
        <>
          <ConcurrentChanges edit={edit} />
          <SegmentedControl
            label={t('contract.type')}
            options={CONTRACT_TYPES.map((type) => ({ value: type, label: t(`contract.types.${type}`) }))}
            value={form.values.type}
            onChange={(type) => form.setFieldValue('type', type)}
          />
          <DateField name="startDate" label={t('contract.startDate')} />
          <DateField name="endDate" label={t('contract.endDate')} placeholder={t('contract.noEndDate')} isClearable />
          <ContractOverlapNotice
            customerId={customerId}
            contractId={contract?.id}
            startDate={form.values.startDate}
            endDate={form.values.endDate}
          />
          <DecimalField name="hourlyRate" label={t('contract.hourlyRate')} suffix={currency} />
          <DecimalField
            name="includedHours"
            label={t('fields.optional', { label: t('contract.includedHours') })}
            hint={t('contract.includedHoursHint')}
          />
          {contract && (
            <DeleteButton
              label={t('contract.delete')}
              confirmTitle={t('contract.deleteTitle')}
              confirmMessage={t('contract.deleteMessage')}
              onDelete={deleteAndDismiss}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
