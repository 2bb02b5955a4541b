import { useState } from 'react';
import { object } from 'yup';
import { DecimalField } from '@components/molecules/DecimalField';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { createDistanceSchema } from '@formatters/visitSchemas';
import { useFormatters } from '@hooks/useFormatters';

/** Edits a distance in the user's unit. `onSave` receives kilometres. */
export function DistanceSheet({ title, label, hint, submitLabel, distanceKm, footer, onSave, onDismiss }) {
  const formatters = useFormatters();
  const [initialKm] = useState(distanceKm);
  const initialDistance = initialKm === null ? null : formatters.convertFromKm(initialKm);

  // Converting an unchanged figure back from miles could move it by 0.1 km.
  function saveDistance({ distance }) {
    return onSave(Number(distance) === initialDistance ? initialKm : formatters.convertToKm(distance));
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
        <DecimalField
          name="distance"
          label={label}
          hint={hint}
          suffix={formatters.distanceUnit}
          autoFocus
          onSubmitEditing={form.submit}
        />
      )}
    </FormSheet>
  );
}
