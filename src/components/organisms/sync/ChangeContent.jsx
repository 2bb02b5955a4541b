import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { useServices } from '@context/ServicesContext';
import { showToast } from '@hooks/toast';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';

/** Shows the start of what the user entered, and copies all of it. */
export function ChangeContent({ text }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const { clipboard } = useServices();
  const copy = useAction(async () => {
    await clipboard.copyText(text);
    showToast({ message: t('copied') });
  });

  return (
    <View style={styles.container}>
      <Text variant="secondary" numberOfLines={3} style={styles.text}>
        {text}
      </Text>
      <IconButton icon={faCopy} label={t('copyText')} variant="text" onPress={copy.run} />
    </View>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    container: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radii.input,
      backgroundColor: colors.background,
    },
    text: { flex: 1, marginVertical: spacing.sm },
  };
}
