import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countOverlaps } from '@calculations/workMove';
import { SelectSheet } from '@components/organisms/overlays/SelectSheet';
import { useMemberOptions } from '@components/organisms/pickers/MemberPickerSheet';
import { useMembersById } from '@hooks/records/useMembers';
import { isManager } from '@waydesk/domain';

/**
 * Chooses who takes over from the member of `work`. Those with the fewest overlaps with `visits` come first, and among
 * them technicians before managers, as in TechnicianPickerSheet.
 */
export function ColleagueSheet({ work, visits, nowMs, ...sheetProps }) {
  const { t } = useTranslation('dispatch');
  const membersById = useMembersById();
  const colleagueOptions = useMemberOptions().filter(({ value }) => value !== work.memberId);
  // Computed once, so that sync does not reorder the options under the user's finger.
  const [overlapCounts] = useState(
    () =>
      new Map(
        [...work.visitsByTechnicianId].map(([userId, bookedVisits]) => [
          userId,
          countOverlaps(visits, bookedVisits, nowMs),
        ]),
      ),
  );

  function addAvailability(option) {
    const count = overlapCounts.get(option.value) ?? 0;
    const description = count > 0 ? t('move.overlapCount', { count }) : t('move.free', { count: visits.length });
    return { ...option, description, overlapCount: count, isManager: isManager(membersById.get(option.value) ?? {}) };
  }

  const options = visits.length > 0 ? colleagueOptions.map(addAvailability).sort(compareOptions) : colleagueOptions;
  return <SelectSheet options={options} searchPlaceholder={t('visits:pickers.searchMembers')} {...sheetProps} />;
}

function compareOptions(first, second) {
  return first.overlapCount - second.overlapCount || first.isManager - second.isManager;
}
