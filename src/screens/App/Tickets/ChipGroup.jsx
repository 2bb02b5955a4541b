import { View } from 'react-native';
import { FilterChip } from '@components/molecules/FilterChip';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useStyles } from '@hooks/layout/useStyles';

/**
 * A titled set of chips. With `isMultiple`, `value` is an array, kept in the order of `options`.
 * @param {{ options: { value: string, label: string, icon?: object }[] }} props
 */
export function ChipGroup({ title, options, value, onChange, isMultiple = false }) {
  const styles = useStyles(createStyles);
  const selectedValues = isMultiple ? value : [value];

  function toggleValue(toggledValue) {
    const allValues = options.map((option) => option.value);
    onChange(allValues.filter((candidate) => selectedValues.includes(candidate) !== (candidate === toggledValue)));
  }

  return (
    <View>
      <SectionHeader title={title} />
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={title} style={styles.chips}>
        {options.map((option) => (
          <FilterChip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => (isMultiple ? toggleValue(option.value) : onChange(option.value))}
          />
        ))}
      </View>
    </View>
  );
}

function createStyles({ spacing }) {
  return { chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: 2 } };
}
