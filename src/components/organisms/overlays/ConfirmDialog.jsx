import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@components/atoms/Button';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { useStyles } from '@hooks/layout/useStyles';
import { Overlay } from './Overlay';
import { OverlayPortal } from './OverlayPortal';

/** With `hasCancel` false it is an alert with one button. `alternative` adds a second answer, beside the first. */
export function ConfirmDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  hasCancel = true,
  isDestructive = false,
  alternative,
  onConfirm,
  onAlternative,
  onCancel,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const cancelProps = { label: cancelLabel ?? t('actions.cancel'), onPress: onCancel };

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
            {alternative && <Button variant="tonal" label={alternative.label} onPress={onAlternative} />}
            {hasCancel && !alternative && <Button variant="tonal" {...cancelProps} />}
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel ?? t('actions.ok')}
              onPress={onConfirm}
            />
          </ButtonRow>
          {alternative && <Button variant="text" size="small" {...cancelProps} />}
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
