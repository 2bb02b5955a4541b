import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createSearchEntry, searchRows } from '@calculations/search';
import { Button } from '@components/atoms/Button';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { OptionRow } from '@components/molecules/OptionRow';
import { SearchField } from '@components/molecules/SearchField';
import { VirtualList } from '@components/organisms/VirtualList';
import { useSearch } from '@hooks/forms/useSearch';
import { useStyles } from '@hooks/layout/useStyles';
import { BottomSheet } from './BottomSheet';

/** A long single choice with search. It dismisses itself before it calls `onSelect(value)` or `onAction(searchText)`. */
export function PickerSheet({
  title,
  options,
  value,
  searchPlaceholder,
  autoFocusSearch = false,
  emptyMessage,
  actionLabel,
  onAction,
  onSelect,
  onDismiss,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const searchableOptions = useMemo(() => options.map(addSearchEntry), [options]);
  const { query, searchText, setSearchText } = useSearch(searchableOptions);
  const matchingOptions = useMemo(() => searchRows(searchableOptions, query), [searchableOptions, query]);

  function selectOption(selectedValue) {
    onDismiss();
    onSelect(selectedValue);
  }

  function runAction() {
    onDismiss();
    onAction(searchText.trim());
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      isScrollable={false}
      footer={onAction && <Button variant="tonal" icon={faPlus} label={actionLabel} onPress={runAction} />}
    >
      <View style={styles.search}>
        <SearchField
          variant="surface"
          placeholder={searchPlaceholder ?? t('actions.search')}
          autoFocus={autoFocusSearch}
          onSearch={setSearchText}
        />
      </View>
      <View style={styles.list}>
        <VirtualList
          data={matchingOptions}
          extraData={value}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => (
            <OptionRow option={item} query={query} isSelected={item.value === value} onSelect={selectOption} />
          )}
          ListEmptyComponent={
            <View style={styles.empty}>
              <IconTile icon={faMagnifyingGlass} size={48} />
              <Text color="onSurfaceVariant" align="center">
                {(options.length === 0 && emptyMessage) || t('states.noResults')}
              </Text>
            </View>
          }
        />
      </View>
    </BottomSheet>
  );
}

function addSearchEntry(option) {
  const { label, description, details = [] } = option;
  return { ...option, searchEntry: createSearchEntry([label, description, ...details.map(({ text }) => text)]) };
}

function createStyles({ spacing }) {
  return {
    search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    list: { height: 440, flexShrink: 1 },
    empty: { alignItems: 'center', gap: spacing.md, padding: spacing.xxl },
  };
}
