import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DecimalField } from '@components/molecules/DecimalField';
import { Notice } from '@components/molecules/Notice';
import { TextField } from '@components/molecules/TextField';
import { DateField } from '@components/organisms/forms/DateField';
import { DateTimeField } from '@components/organisms/forms/DateTimeField';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { CustomerField } from '@components/organisms/pickers/CustomerField';
import { MemberField } from '@components/organisms/pickers/MemberField';
import {
  buildCorrectionInput,
  convertCorrection,
  createCorrectionSchema,
  getInputType,
} from '@formatters/input/correctionSchema';
import { useChangeFormatters } from '@hooks/formatting/useChangeFormatters';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useTimeEntryStartSchema } from '@hooks/forms/useTimeEntryStartSchema';

const LONG_TEXT_FIELDS = ['description', 'notes', 'accessNotes', 'note', 'body', 'text'];

/** Lets the user enter other values in the fields that the server refused. */
export function CorrectionSheet({ operation, failure: currentFailure, onSubmit, onDismiss }) {
  const { t } = useTranslation('sync');
  const formatters = useFormatters();
  const { formatFieldLabel, formatObstacle } = useChangeFormatters();
  const startSchema = useTimeEntryStartSchema();
  const [failure] = useState(currentFailure);
  const { resource, payload } = operation;
  const fields = failure.correctableFields;

  return (
    <FormSheet
      title={t('correction.title')}
      initialValues={buildCorrectionInput(resource, fields, { ...failure.record, ...payload }, formatters)}
      validationSchema={createCorrectionSchema(resource, fields, startSchema)}
      submitLabel={t('correction.submit')}
      onSubmit={(values) => onSubmit(convertCorrection(resource, values))}
      onDismiss={onDismiss}
    >
      <Notice type="warning" message={formatObstacle(operation, failure)} />
      {fields.map((field) => (
        <CorrectionField
          key={field}
          type={getInputType(resource, field)}
          name={field}
          label={formatFieldLabel(field)}
        />
      ))}
    </FormSheet>
  );
}

function CorrectionField({ type, ...fieldProps }) {
  const { t } = useTranslation();
  const { name } = fieldProps;
  switch (type) {
    case 'text':
      return <TextField {...fieldProps} lineCount={LONG_TEXT_FIELDS.includes(name) ? 3 : undefined} />;
    case 'date':
      return <DateField {...fieldProps} isClearable={name === 'endDate'} />;
    case 'instant':
      return <DateTimeField {...fieldProps} />;
    case 'member':
      return (
        <MemberField
          {...fieldProps}
          {...(name === 'assigneeId' && { placeholder: t('words.unassigned'), isClearable: true })}
        />
      );
    case 'customer':
      return <CustomerField {...fieldProps} />;
    default:
      return <DecimalField {...fieldProps} suffix={name.endsWith('Km') ? 'km' : undefined} />;
  }
}
