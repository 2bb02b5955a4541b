import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { useBottomInset } from '@hooks/layout/useBottomInset';
import { useRefreshControl } from '@hooks/layout/useRefreshControl';
import { ListCell } from './ListCell';
import { ScrollBody } from './ScrollBody';

// How far beyond the screen rows stay mounted, in points: about two cards.
const DRAW_DISTANCE = 250;

/** A virtualized list of cards. `emptyState` fills the screen when `data` is empty. Other props go to FlashList. */
export function List({ data, header, emptyState, onRefresh, hasFloatingButton = false, contentStyle, ...listProps }) {
  const { sizes, spacing } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + spacing.lg + (hasFloatingButton ? sizes.floatingButton + spacing.lg : 0);

  if (data.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh} contentStyle={contentStyle}>
        {header}
        {emptyState}
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={data}
      keyExtractor={getItemId}
      refreshControl={refreshControl}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header}
      ItemSeparatorComponent={ItemGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a record inserted at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom, ...contentStyle }}
      {...listProps}
    />
  );
}

function getItemId(item) {
  return item.id;
}

function ItemGap() {
  const { spacing } = useTheme();
  return <View style={{ height: spacing.md }} />;
}
