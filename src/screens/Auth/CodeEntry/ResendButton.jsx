import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';
import { useNow } from '@hooks/device/useNow';
import { useStyles } from '@hooks/layout/useStyles';

/** A countdown, and then the button, which `isCodeVoid` shows at once. The countdown restarts when `onResend` resolves. */
export function ResendButton({ delaySeconds, isCodeVoid, onResend }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { clock } = useServices();
  const [sentAtMs, setSentAtMs] = useState(() => clock.now());
  const elapsedSeconds = Math.max(0, Math.floor((useNow(1000) - sentAtMs) / 1000));
  const remainingSeconds = delaySeconds - elapsedSeconds;
  const resend = useAction(async () => {
    await onResend();
    setSentAtMs(clock.now());
  });

  if (isCodeVoid || remainingSeconds <= 0) {
    return (
      <Button
        variant="tonal"
        size="small"
        label={t('code.resend')}
        isLoading={resend.isRunning}
        onPress={resend.runAction}
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant="label" weight="medium" color="onSurfaceVariant" align="center" isTabular>
        {remainingSeconds > 60
          ? t('code.resendInMinutes', { minutes: Math.ceil(remainingSeconds / 60) })
          : t('code.resendIn', { seconds: remainingSeconds })}
      </Text>
    </View>
  );
}

function createStyles({ sizes }) {
  return { countdown: { justifyContent: 'center', minHeight: sizes.touchTarget } };
}
