import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@components/atoms/Avatar';
import { IconTile } from '@components/atoms/IconTile';
import { FilterChip } from '@components/molecules/FilterChip';
import { SelectSheet } from '@components/organisms/overlays/SelectSheet';
import { useMemberOptions } from '@components/organisms/pickers/MemberPickerSheet';
import { useMembers } from '@hooks/records/useMembers';

/** `userId` is null for the whole team. Former members are listed too, since their last work still has to be paid. */
export function MemberFilter({ userId, onChange }) {
  const { t } = useTranslation('workLog');
  const activeMemberOptions = useMemberOptions();
  const { data: members = [] } = useMembers();
  const [isOpen, setIsOpen] = useState(false);

  const formerMemberOptions = members
    .filter((member) => member.removedAt)
    .map((member) => ({
      value: member.userId,
      label: member.displayName,
      description: t('words.formerMember'),
      leading: <Avatar name={member.displayName} size={36} />,
    }));
  const teamOption = { value: null, label: t('work:wholeTeam'), leading: <IconTile icon={faUsers} /> };
  const options = [teamOption, ...activeMemberOptions, ...formerMemberOptions];

  return (
    <>
      <FilterChip
        icon={userId ? faUser : faUsers}
        label={options.find((option) => option.value === userId)?.label}
        isSelected
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('filters.member')}
          options={options}
          value={userId}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
