import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@components/atoms/Avatar';
import { IconTile } from '@components/atoms/IconTile';
import { SelectSheet } from '@components/organisms/overlays/SelectSheet';
import { useCurrentMember, useMembers } from '@hooks/records/useMembers';

/** Returns an option per member, the signed-in one first. A removed member is listed only as `selectedUserId`. */
export function useMemberOptions(selectedUserId) {
  const { t } = useTranslation();
  const currentMember = useCurrentMember();
  const { data: members = [] } = useMembers();

  return useMemo(() => {
    function describeMember({ userId, role, removedAt }) {
      if (removedAt) return t('words.formerMember');
      return userId === currentMember.userId ? t('words.you') : t(`role.${role}`);
    }

    const otherMembers = members.filter(
      ({ userId, removedAt }) => userId !== currentMember.userId && (!removedAt || userId === selectedUserId),
    );
    return [currentMember, ...otherMembers].map((member) => ({
      value: member.userId,
      label: member.displayName,
      description: describeMember(member),
      leading: <Avatar name={member.displayName} size={36} />,
    }));
  }, [members, currentMember, selectedUserId, t]);
}

/** `hasUnassigned` adds an option whose value is null. */
export function MemberPickerSheet({ value, hasUnassigned = false, ...sheetProps }) {
  const { t } = useTranslation('visits');
  const memberOptions = useMemberOptions(value);
  const unassignedOption = {
    value: null,
    label: t('words.unassigned'),
    leading: <IconTile icon={faUserSlash} tone="gray" />,
  };

  return (
    <SelectSheet
      value={value}
      options={hasUnassigned ? [unassignedOption, ...memberOptions] : memberOptions}
      searchPlaceholder={t('pickers.searchMembers')}
      {...sheetProps}
    />
  );
}
