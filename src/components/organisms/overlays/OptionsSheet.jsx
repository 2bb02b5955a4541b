import { View } from 'react-native';
import { OptionRow } from '@components/molecules/OptionRow';
import { BottomSheet } from './BottomSheet';

/** A short single choice. It dismisses itself before it calls `onSelect(value)`. */
export function OptionsSheet({ title, options, value, onSelect, onDismiss }) {
  function selectOption(selectedValue) {
    onDismiss();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss} isPadded={false}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onSelect={selectOption}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
