import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { TextField } from '@components/molecules/TextField';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { createTextSchema } from '@formatters/input/inputSchemas';
import { useMemberCommands } from '@hooks/records/useMembers';
import { LIMITS } from '@waydesk/domain';

const displayNameSchema = object({
  displayName: createTextSchema({ ...LIMITS.displayName, requiredKey: 'more:profile.nameRequired' }),
});

export function DisplayNameSheet({ member, onDismiss }) {
  const { t } = useTranslation('more');
  const { updateDisplayName } = useMemberCommands();

  return (
    <FormSheet
      title={t('profile.edit')}
      initialValues={{ displayName: member.displayName }}
      validationSchema={displayNameSchema}
      submitLabel={t('profile.save')}
      onSubmit={({ displayName }) => updateDisplayName(displayName)}
      onDismiss={onDismiss}
    >
      {(form) => (
        <TextField
          name="displayName"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onSubmitEditing={form.submitInput}
        />
      )}
    </FormSheet>
  );
}
