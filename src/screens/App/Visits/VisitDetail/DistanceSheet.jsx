import { useState } from 'react';
import { object } from 'yup';
import { DecimalField } from '@components/molecules/DecimalField';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { createDistanceSchema } from '@formatters/input/visitSchemas';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';

/**
 * Edits the distance in `visit[field]`, in the user's unit. `onSave` receives the visit as the user saw it, and
 * kilometres.
 */
export function DistanceSheet({
  visit,
  field,
  title,
  label,
  hint,
  submitLabel,
  distanceKm,
  footer,
  onSave,
  onDismiss,
}) {
  // A sync can change the desk's unit, which must not change what a typed figure means.
  const [formatters] = useState(useFormatters());
  const edit = useRecordEdit('visits', visit, [field]);
  const [initialKm] = useState(distanceKm);
  const initialDistance = initialKm === null ? null : formatters.convertFromKm(initialKm);

  // Converting an unchanged figure back from miles could move it by 0.1 km.
  function saveDistance({ distance }) {
    const newKm = Number(distance) === initialDistance ? initialKm : formatters.convertToKm(distance);
    return edit.saveEdit({ [field]: newKm }, (seenVisit) => onSave(seenVisit, newKm));
  }

  return (
    <FormSheet
      title={title}
      initialValues={{ distance: formatters.formatDecimalInput(initialDistance) }}
      validationSchema={object({ distance: createDistanceSchema({ formatters, isRequired: true }) })}
      submitLabel={submitLabel}
      footer={footer}
      onSubmit={saveDistance}
      onDismiss={onDismiss}
    >
      {(form) => (
        <>
          <ConcurrentChanges edit={edit} />
          <DecimalField
            name="distance"
            label={label}
            hint={hint}
            suffix={formatters.distanceUnit}
            autoFocus
            onSubmitEditing={form.submitInput}
          />
        </>
      )}
    </FormSheet>
  );
}
