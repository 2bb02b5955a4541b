import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/useAction';
import { useNow } from '@hooks/useNow';
import { useStyles } from '@hooks/useStyles';

// A new code replaces the previous one, so the first email gets time to arrive.
const RESEND_DELAY_SECONDS = 30;

/** A countdown, and then the button. The countdown restarts when `onResend` resolves. */
export function ResendButton({ onResend }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { clock } = useServices();
  const [sentAtMs, setSentAtMs] = useState(() => clock.now());
  const elapsedSeconds = Math.max(0, Math.floor((useNow(1000) - sentAtMs) / 1000));
  const resend = useAction(async () => {
    await onResend();
    setSentAtMs(clock.now());
  });

  if (elapsedSeconds >= RESEND_DELAY_SECONDS) {
    return (
      <Button variant="tonal" size="small" label={t('code.resend')} isLoading={resend.isRunning} onPress={resend.run} />
    );
  }
  return (
    <View style={styles.countdown}>
      <Text variant="label" weight="medium" color="onSurfaceVariant" align="center" isTabular>
        {t('code.resendIn', { seconds: RESEND_DELAY_SECONDS - elapsedSeconds })}
      </Text>
    </View>
  );
}

function createStyles({ sizes }) {
  return { countdown: { justifyContent: 'center', minHeight: sizes.touchTarget } };
}
