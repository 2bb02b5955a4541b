import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { createSearchEntry, createSearchQuery, matchesSearch } from '@calculations/search';
import { FilterChip } from '@components/molecules/FilterChip';
import { TextField } from '@components/molecules/TextField';
import { useFormField } from '@hooks/forms/useFormField';
import { useStyles } from '@hooks/layout/useStyles';
import { useContacts } from '@hooks/records/useContacts';

/** The form's `signerName`, with the customer's matching contacts as suggestions. */
export function SignerField({ customerId }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const { value, setValue } = useFormField('signerName');
  const { data: contacts = [] } = useContacts(customerId);
  const query = createSearchQuery(value);
  const suggestions = contacts.filter(({ name }) => name !== value && matchesSearch(createSearchEntry([name]), query));

  function chooseName(name) {
    setValue(name);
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
          {suggestions.map(({ id, name }) => (
            <FilterChip key={id} icon={faUser} label={name} onPress={() => chooseName(name)} />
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
