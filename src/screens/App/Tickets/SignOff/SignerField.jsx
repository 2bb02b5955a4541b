import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { createSearchEntry, createSearchQuery, matchesSearch } from '@calculations/search';
import { FilterChip } from '@components/molecules/FilterChip';
import { TextField } from '@components/molecules/TextField';
import { useFormField } from '@hooks/forms/useFormField';
import { useStyles } from '@hooks/layout/useStyles';

/** The form's `signerName`, with the matching `contacts` as suggestions. `signerContact` is the one that it names. */
export function SignerField({ contacts, signerContact }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const { value, setValue } = useFormField('signerName');
  const { setValue: setRecipients } = useFormField('reportRecipients');
  const { value: editedRecipients } = useFormField('editedRecipients');
  const query = createSearchQuery(value);
  const suggestions = contacts.filter(({ name }) => signerContact || matchesSearch(createSearchEntry([name]), query));

  function chooseContact(contact) {
    // The box was ticked for the previous contact's address.
    if (contact !== signerContact && editedRecipients.length === 0) setRecipients([], false);
    setValue(contact.name);
    Keyboard.dismiss();
  }

  return (
    <View>
      <TextField
        name="signerName"
        label={t('signer.label')}
        autoCapitalize="words"
        autoCorrect={false}
        // Autofill would offer the technician's own name.
        autoComplete="off"
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionRow}
        >
          {suggestions.map((contact) => (
            <FilterChip
              key={contact.id}
              icon={faUser}
              label={contact.name}
              isSelected={contact === signerContact}
              onPress={() => chooseContact(contact)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    suggestions: { marginHorizontal: -spacing.lg, marginTop: spacing.xs, marginBottom: -spacing.xs },
    suggestionRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  };
}
