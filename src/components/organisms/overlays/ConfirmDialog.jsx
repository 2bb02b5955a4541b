import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@components/atoms/Button';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { useStyles } from '@hooks/useStyles';
import { Overlay } from './Overlay';
import { OverlayPortal } from './OverlayPortal';

/** With `hasCancel` false it is an alert with one button. */
export function ConfirmDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  hasCancel = true,
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <OverlayPortal>
      <Overlay label={title} position="center" onDismiss={onCancel} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {icon && <IconTile icon={icon} size={48} tone={isDestructive ? 'red' : 'primary'} />}
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(message) && <Text color="onSurfaceVariant">{message}</Text>}
          <ButtonRow style={styles.buttons}>
            {hasCancel && <Button variant="tonal" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />}
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel ?? t('actions.ok')}
              onPress={onConfirm}
            />
          </ButtonRow>
        </ScrollView>
      </Overlay>
    </OverlayPortal>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    dialog: {
      width: '100%',
      maxWidth: 400,
      alignSelf: 'center',
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.sm, padding: 20 },
    buttons: { marginTop: spacing.md },
  };
}
