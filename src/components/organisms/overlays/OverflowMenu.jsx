import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/atoms/IconButton';
import { ActionSheet } from './ActionSheet';

/** A button that opens `items` in an ActionSheet. Falsy items are skipped, and without items it renders nothing. */
export function OverflowMenu({ title, label, items, variant }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableItems = items.filter(Boolean);

  if (availableItems.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={faEllipsisVertical}
        label={label ?? t('actions.moreActions')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title || t('actions.moreActions')}
          items={availableItems}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
