import { ListRow } from '@components/molecules/ListRow';
import { BottomSheet } from './BottomSheet';

/** @param {{items: {label: string, icon?: object, description?: string, isDestructive?: boolean, onPress: Function}[]}} props */
export function ActionSheet({ title, items, onDismiss }) {
  function runItem(item) {
    onDismiss();
    item.onPress();
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss} isPadded={false}>
      {items.map((item, index) => (
        <ListRow
          key={index}
          icon={item.icon}
          title={item.label}
          subtitle={item.description}
          titleColor={item.isDestructive ? 'error' : undefined}
          hasChevron={false}
          onPress={() => runItem(item)}
        />
      ))}
    </BottomSheet>
  );
}
