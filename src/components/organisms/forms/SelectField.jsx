import { useState } from 'react';
import { OutlinedButton } from '@components/molecules/OutlinedButton';
import { SelectSheet } from '@components/organisms/overlays/SelectSheet';
import { useFormField } from '@hooks/forms/useFormField';

/** `pickerProps` go to PickerSheet, and give the sheet search however short the list is. */
export function SelectField({ name, label, options, isClearable = false, onValueChange, pickerProps, ...buttonProps }) {
  const field = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  function changeValue(value) {
    if (value !== field.value) {
      field.setValue(value);
      onValueChange?.(value);
    }
  }

  return (
    <>
      <OutlinedButton
        label={label}
        valueText={selectedOption?.label}
        error={field.error}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => changeValue(null) : undefined}
        {...buttonProps}
      />
      {isOpen && (
        <SelectSheet
          hasSearch={Boolean(pickerProps)}
          title={label}
          options={options}
          value={field.value}
          onSelect={changeValue}
          onDismiss={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
