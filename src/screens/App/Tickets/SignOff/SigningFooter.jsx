import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faEraser } from '@fortawesome/free-solid-svg-icons/faEraser';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { useStyles } from '@hooks/layout/useStyles';

const MAX_FONT_SCALE_WITH_ICONS = 1.3;

/** The buttons stay on one line at every text size, because a second line would take its height from the pad. */
export function SigningFooter({ form, onClear }) {
  const { t } = useTranslation('signOff');

  const styles = useStyles(createStyles);
  const hasIcons = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICONS;

  return (
    <>
      {form.submitError && <ErrorNotice error={form.submitError} />}
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon={hasIcons ? faEraser : undefined}
          label={t('actions.clear')}
          isDisabled={form.isSubmitting}
          onPress={onClear}
          style={styles.clear}
        />
        <Button
          icon={hasIcons ? faCheck : undefined}
          label={t('accept')}
          isLoading={form.isSubmitting}
          onPress={form.submitInput}
          style={styles.accept}
        />
      </View>
    </>
  );
}

function createStyles({ spacing }) {
  const button = { flexShrink: 1, paddingHorizontal: spacing.sm };
  return {
    buttons: { flexDirection: 'row', gap: spacing.md },
    clear: { ...button, flexGrow: 1 },
    accept: { ...button, flexGrow: 3 },
  };
}
