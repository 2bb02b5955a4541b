import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { TechnicianPickerSheet } from '@components/organisms/schedule/TechnicianPickerSheet';
import { Screen } from '@components/organisms/Screen';
import { getFirstName } from '@formatters/display/textFormatters';
import { useDiscardGuard } from '@hooks/forms/useDiscardGuard';
import { ColleagueSheet } from './ColleagueSheet';
import { MoveItemList } from './MoveItemList';
import { MoveWorkFooter } from './MoveWorkFooter';
import { MoveWorkHeader } from './MoveWorkHeader';
import { useWorkMoveForm } from './useWorkMoveForm';

/** `work` is the result of `useMemberWork`. */
export function MoveWorkForm({ work }) {
  const { t } = useTranslation('dispatch');
  const move = useWorkMoveForm(work);
  const { form, rangeName, selectedItems } = move;
  // `{ item }` while a row's colleague is chosen, and `{}` while the one for all rows is.
  const [picker, setPicker] = useState(null);
  const [excludedUserIds] = useState([work.memberId]);
  useDiscardGuard(form.dirty, form.hasUnsavedInput);
  const name = getFirstName(work.member.displayName);
  const hasItems = move.visitItems.length + move.ticketItems.length > 0;
  const item = picker?.item;
  const pickerProps = {
    value: item ? item.userId : form.values.sharedUserId,
    onSelect: item ? (userId) => move.changeItems([item], { userId, isSelected: true }) : move.chooseForAll,
    onDismiss: () => setPicker(null),
  };

  return (
    <Screen variant="close" title={t('move.titleFor', { name })} footer={hasItems && <MoveWorkFooter move={move} />}>
      <MoveItemList
        work={work}
        move={move}
        header={<MoveWorkHeader work={work} move={move} hasItems={hasItems} onChooseForAll={() => setPicker({})} />}
        emptyState={
          <EmptyState
            icon={faCalendarCheck}
            title={t('move.emptyTitle')}
            message={t(`move.empty.${rangeName}`, { name })}
            actionLabel={t('move.showEverything')}
            actionVariant="tonal"
            onAction={rangeName === 'everything' ? undefined : () => move.setRangeName('everything')}
          />
        }
        onChoose={(chosenItem) => setPicker({ item: chosenItem })}
      />
      {item?.visit && <TechnicianPickerSheet plan={item.visit} excludedUserIds={excludedUserIds} {...pickerProps} />}
      {picker && !item?.visit && (
        <ColleagueSheet
          title={t(item ? 'tickets:fields.assignee' : 'move.allTo')}
          work={work}
          visits={item ? [] : selectedItems.flatMap(({ visit }) => visit ?? [])}
          nowMs={move.nowMs}
          {...pickerProps}
        />
      )}
    </Screen>
  );
}
