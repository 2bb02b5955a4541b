import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';

const COLLAPSED_LINE_COUNT = 5;
const MAX_UNCOLLAPSED_LENGTH = 240;

export function CustomerNotes({ notes }) {
  const { t } = useTranslation('customers');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;

  if (!notes) return null;
  return (
    <RowGroup>
      <ListRow
        icon={faNoteSticky}
        label={t('words.notes')}
        title={notes}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isLong && (
        <Button
          variant="text"
          size="small"
          label={t(isExpanded ? 'detail.showLess' : 'detail.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
