import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@components/molecules/Notice';
import { OptionRow } from '@components/molecules/OptionRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { createMessage } from '@formatters/input/inputSchemas';
import { useFormField } from '@hooks/forms/useFormField';
import { useStyles } from '@hooks/layout/useStyles';

/** Asks what happens to a resolved or closed ticket. The form value is 'reopen', 'create', 'keep' or null. */
export function FinishedTicketField({ name, ticket: { status }, followUpTitle }) {
  const { t } = useTranslation('visits');
  const styles = useStyles(createStyles);
  const { value, setValue, error } = useFormField(name, validateChoice);
  const title = t(`followUp.title.${status}`);
  const options = [
    { value: 'reopen', icon: faLockOpen, label: t('followUp.reopen'), description: t('followUp.reopenHint') },
    { value: 'create', icon: faPlus, label: t('followUp.create'), description: followUpTitle },
    { value: 'keep', icon: faLink, label: t(`followUp.keep.${status}`), description: t('followUp.keepHint') },
  ];

  return (
    <View style={styles.field}>
      <Notice type={error ? 'error' : 'warning'} title={title} message={error ?? t('followUp.question')} />
      <RowGroup role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow key={option.value} option={option} isSelected={option.value === value} onSelect={setValue} />
        ))}
      </RowGroup>
    </View>
  );
}

function validateChoice(choice) {
  return choice ? undefined : createMessage('visits:followUp.required');
}

function createStyles({ spacing }) {
  return { field: { gap: spacing.sm } };
}
