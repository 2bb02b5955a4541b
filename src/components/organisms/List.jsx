import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { useBottomInset } from '@hooks/layout/useBottomInset';
import { useRefreshControl } from '@hooks/layout/useRefreshControl';
import { ScrollBody } from './ScrollBody';
import { VirtualList } from './VirtualList';

// FlashList passes the neighbouring items, on which the gap does not depend.
const ItemGap = memo(
  function ItemGap() {
    const { spacing } = useTheme();
    return <View style={{ height: spacing.md }} />;
  },
  () => true,
);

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
    <VirtualList
      data={data}
      keyExtractor={getItemId}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ItemSeparatorComponent={ItemGap}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom, ...contentStyle }}
      {...listProps}
    />
  );
}

function getItemId(item) {
  return item.id;
}
