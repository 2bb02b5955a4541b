import { useState } from 'react';
import { OutlinedButton } from '@components/molecules/OutlinedButton';
import { OptionsSheet } from '@components/organisms/overlays/OptionsSheet';
import { PickerSheet } from '@components/organisms/overlays/PickerSheet';
import { useFormField } from '@hooks/useFormField';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

/** `pickerProps` go to PickerSheet, which replaces OptionsSheet when they are given or the list is long. */
export function SelectField({ name, label, options, isClearable = false, onValueChange, pickerProps, ...buttonProps }) {
  const field = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  const Sheet = pickerProps || options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH ? PickerSheet : OptionsSheet;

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
        <Sheet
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
