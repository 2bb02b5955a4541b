import { faArrowDownWideShort } from '@fortawesome/free-solid-svg-icons/faArrowDownWideShort';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { countFilterCriteria } from '@calculations/ticketFilter';
import { FilterChip } from '@components/molecules/FilterChip';
import { OptionsSheet } from '@components/organisms/overlays/OptionsSheet';
import { useAction } from '@hooks/actions/useAction';
import { useStyles } from '@hooks/layout/useStyles';
import { buildSortOptions } from './ticketOptions';
import { useCriterionChips } from './useCriterionChips';

export const TicketFilterBar = memo(function TicketFilterBar({ filter, onChange, onOpenFilters }) {
  const { t } = useTranslation('tickets');
  const styles = useStyles(createStyles);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const { runAction: changeFilter } = useAction(onChange);
  const criterionChips = useCriterionChips(filter);
  const criterionCount = countFilterCriteria(filter);
  const isMineOnly = filter.assignee === 'me';

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          icon={faSliders}
          label={criterionCount > 0 ? t('filters.titleWithCount', { number: criterionCount }) : t('filters.title')}
          isSelected={criterionCount > 0}
          onPress={onOpenFilters}
        />
        {criterionChips.map(({ key, label, removal }) => (
          <FilterChip
            key={key}
            label={label}
            isSelected
            onPress={onOpenFilters}
            onClear={() => changeFilter(removal)}
          />
        ))}
        <FilterChip
          role="checkbox"
          label={t('filters.mine')}
          isSelected={isMineOnly}
          onPress={() => changeFilter({ assignee: isMineOnly ? 'any' : 'me' })}
        />
        <FilterChip
          icon={faArrowDownWideShort}
          label={t(`sort.chip.${filter.sort}`)}
          onPress={() => setIsSortSheetOpen(true)}
        />
      </ScrollView>
      {isSortSheetOpen && (
        <OptionsSheet
          title={t('sort.title')}
          options={buildSortOptions(t)}
          value={filter.sort}
          onSelect={(sort) => changeFilter({ sort })}
          onDismiss={() => setIsSortSheetOpen(false)}
        />
      )}
    </>
  );
});

function createStyles({ spacing }) {
  return {
    bar: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  };
}
