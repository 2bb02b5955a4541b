import { useState } from 'react';
import { OutlinedButton } from '@components/molecules/OutlinedButton';
import { useFormField } from '@hooks/forms/useFormField';
import { useCurrentMember, useMembersById } from '@hooks/records/useMembers';
import { TechnicianPickerSheet } from './TechnicianPickerSheet';

/** The form value is a user id. `plan` and `ignoredVisitIds` go to TechnicianPickerSheet. */
export function TechnicianField({ name, label, plan, ignoredVisitIds, ...buttonProps }) {
  const field = useFormField(name);
  const currentMember = useCurrentMember();
  const membersById = useMembersById();
  const [isOpen, setIsOpen] = useState(false);
  const selectedMember = field.value === currentMember.userId ? currentMember : membersById.get(field.value);

  function changeValue(userId) {
    if (userId !== field.value) field.setValue(userId);
  }

  return (
    <>
      <OutlinedButton
        label={label}
        valueText={selectedMember?.displayName}
        error={field.error}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <TechnicianPickerSheet
          title={label}
          plan={plan}
          ignoredVisitIds={ignoredVisitIds}
          value={field.value}
          onSelect={changeValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
