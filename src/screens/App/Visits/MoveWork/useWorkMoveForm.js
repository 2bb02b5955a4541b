import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findMoveConflicts, listMovableItems } from '@calculations/workMove';
import { showToast } from '@hooks/actions/toast';
import { useNow } from '@hooks/device/useNow';
import { useWeekStartsOn } from '@hooks/device/useWeekStartsOn';
import { useForm } from '@hooks/forms/useForm';
import { useMembersById } from '@hooks/records/useMembers';
import { useWorkMoveCommands } from '@hooks/records/useWorkMove';
import { getLocalDay, getPeriod } from '@waydesk/domain';

/** @typedef {import('@calculations/workMove').MovableItem & { isSelected: boolean, userId: string|null }} MoveItem */

// `choicesById` holds what the user set on single rows, so a row that sync adds or removes needs no bookkeeping.
const INITIAL_VALUES = { sharedUserId: null, choicesById: {} };

/** Holds the range, the selection and each item's new owner, and saves the move. */
export function useWorkMoveForm(work) {
  const { t } = useTranslation('dispatch');
  const navigation = useNavigation();
  const { moveWork } = useWorkMoveCommands();
  const membersById = useMembersById();
  const weekStartsOn = useWeekStartsOn();
  const nowMs = useNow();
  const today = getLocalDay(nowMs);
  const [rangeName, setRangeName] = useState(work.member.removedAt ? 'everything' : 'today');
  const form = useForm({ initialValues: INITIAL_VALUES, onSubmit: saveMove });
  const { sharedUserId, choicesById } = form.values;

  const { visitItems, ticketItems } = useMemo(() => {
    function applyChoice(item) {
      const { isSelected = item.isPreselected, userId = sharedUserId } = choicesById[item.id] ?? {};
      // A chosen colleague can be removed from the desk while the screen is open.
      return { ...item, isSelected, userId: membersById.get(userId)?.removedAt ? null : userId };
    }
    const items = listMovableItems(work, getRange(rangeName, today, weekStartsOn));
    return { visitItems: items.visitItems.map(applyChoice), ticketItems: items.ticketItems.map(applyChoice) };
  }, [work, rangeName, today, weekStartsOn, sharedUserId, choicesById, membersById]);

  const conflictsByVisitId = useMemo(() => {
    const movedItems = visitItems.filter(({ isSelected, userId }) => isSelected && userId);
    const movedVisits = movedItems.map(({ visit, userId }) => ({ ...visit, technicianId: userId }));
    return findMoveConflicts(work.visitsByTechnicianId, movedVisits, nowMs);
  }, [work, visitItems, nowMs]);

  const selectedItems = [...visitItems, ...ticketItems].filter(({ isSelected }) => isSelected);
  const unassignedCount = selectedItems.filter(({ userId }) => !userId).length;

  function changeItems(items, choice) {
    const changedChoices = items.map(({ id }) => [id, { ...choicesById[id], ...choice }]);
    form.setFieldValue('choicesById', { ...choicesById, ...Object.fromEntries(changedChoices) });
  }

  /** Replaces the colleagues chosen on single rows, and keeps the selection. */
  function chooseForAll(userId) {
    const selections = Object.entries(choicesById).map(([id, { isSelected }]) => [id, { isSelected }]);
    form.setValues({ sharedUserId: userId, choicesById: Object.fromEntries(selections) });
  }

  async function saveMove() {
    if (unassignedCount > 0) return false;
    const userIdsByRecordId = Object.fromEntries(selectedItems.map(({ id, userId }) => [id, userId]));
    const { skippedCount, ...counts } = await moveWork(work.memberId, userIdsByRecordId);
    const records = formatRecordCounts(t, counts);
    showToast({
      type: skippedCount > 0 ? 'info' : 'success',
      title: records ? t('move.done', { records }) : t('move.nothingMoved'),
      message: skippedCount > 0 ? t('move.skipped', { count: skippedCount }) : t('move.doneMessage'),
    });
    navigation.goBack();
    return true;
  }

  return {
    form,
    nowMs,
    rangeName,
    setRangeName,
    visitItems,
    ticketItems,
    selectedItems,
    unassignedCount,
    conflictsByVisitId,
    changeItems,
    chooseForAll,
  };
}

/** @returns {string} such as "3 visits and 1 ticket"; empty if both counts are 0 */
export function formatRecordCounts(t, { visitCount, ticketCount }) {
  const first = visitCount > 0 ? t('counts.visits', { count: visitCount }) : '';
  const second = ticketCount > 0 ? t('counts.tickets', { count: ticketCount }) : '';
  return first && second ? t('counts.pair', { first, second }) : first || second;
}

function getRange(rangeName, today, weekStartsOn) {
  if (rangeName === 'everything') return null;
  const lastDay = rangeName === 'week' ? getPeriod('week', today, weekStartsOn).lastDay : today;
  return { start: parseISO(today).toISOString(), end: addDays(parseISO(lastDay), 1).toISOString() };
}
