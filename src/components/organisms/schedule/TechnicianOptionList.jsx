import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createSearchEntry, searchRows } from '@calculations/search';
import { rankTechnicians } from '@calculations/technicianOptions';
import { createInterval } from '@calculations/timeIntervals';
import { Text } from '@components/atoms/Text';
import { JoinedRow } from '@components/molecules/JoinedRow';
import { SearchField } from '@components/molecules/SearchField';
import { MAX_OPTION_COUNT_WITHOUT_SEARCH } from '@components/organisms/overlays/SelectSheet';
import { VirtualList } from '@components/organisms/VirtualList';
import { useNow } from '@hooks/device/useNow';
import { useSearch } from '@hooks/forms/useSearch';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';
import { TechnicianOptionRow } from './TechnicianOptionRow';
import { TimeAxis } from './TimeAxis';

// A virtualized list has no height of its own, so the sheet is sized for its rows, up to what the screen allows.
const ROW_HEIGHT = 99;
const LARGE_TEXT_ROW_HEIGHT = 190;
const MAX_VISIBLE_ROW_COUNT = 5.5;

/** The content of TechnicianPickerSheet. `schedule` is the result of `getVisitSchedule`. */
export function TechnicianOptionList({ members, schedule, plan, ignoredVisitIds, value, onSelect }) {
  const { t } = useTranslation('visits');
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const nowMs = useNow();

  const { axis, options } = useMemo(() => {
    const ranking = rankTechnicians({ ...schedule, members }, plan, { nowMs, ignoredVisitIds });
    return { ...ranking, options: ranking.options.map(addSearchEntry) };
  }, [schedule, members, plan, nowMs, ignoredVisitIds]);
  const { query, setSearchText } = useSearch(options);
  const matchingOptions = useMemo(() => searchRows(options, query), [options, query]);
  const proposal = createInterval(plan.plannedStart, plan.plannedEnd);
  const rowHeight = isTextLarge ? LARGE_TEXT_ROW_HEIGHT : ROW_HEIGHT;

  function renderOption({ item, index }) {
    return (
      <JoinedRow isFirst={isTextLarge && index === 0} isLast={index === matchingOptions.length - 1}>
        <TechnicianOptionRow
          option={item}
          axis={axis}
          proposal={proposal}
          customersById={schedule.customersById}
          query={query}
          isSelected={item.member.userId === value}
          onSelect={onSelect}
        />
      </JoinedRow>
    );
  }

  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <View style={styles.search}>
          <SearchField variant="surface" placeholder={t('pickers.searchMembers')} onSearch={setSearchText} />
        </View>
      )}
      {!isTextLarge && matchingOptions.length > 0 && <TimeAxis axis={axis} />}
      <View style={[styles.list, { height: rowHeight * Math.min(options.length || 1, MAX_VISIBLE_ROW_COUNT) }]}>
        <VirtualList
          data={matchingOptions}
          keyExtractor={({ member }) => member.userId}
          renderItem={renderOption}
          ListEmptyComponent={
            <Text color="onSurfaceVariant" align="center" style={styles.empty}>
              {t(options.length === 0 ? 'board:picker.noColleagues' : 'states.noResults')}
            </Text>
          }
        />
      </View>
    </>
  );
}

function addSearchEntry(option) {
  return { ...option, searchEntry: createSearchEntry([option.member.displayName]) };
}

function createStyles({ spacing }) {
  return {
    search: { paddingBottom: spacing.md },
    list: { flexShrink: 1 },
    empty: { padding: spacing.xl },
  };
}
