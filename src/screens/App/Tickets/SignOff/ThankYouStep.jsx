import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useStyles } from '@hooks/layout/useStyles';
import { useSignatures } from '@hooks/records/useSignatures';
import { ShareReportButton } from './ShareReportButton';
import { useReportMessage } from './useReportMessage';

export function ThankYouStep({ draft, signatureId, reportRecipients }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const signature = useSignatures(draft.ticket.id).data?.find(({ id }) => id === signatureId);
  const { technicianName } = draft.workSummary;
  const message = t('thankYou.message', { name: technicianName });
  const reportMessage = useReportMessage({
    signature: signature ?? { id: signatureId, ticketId: draft.ticket.id },
    reportRecipients,
    technicianName,
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${message} ${reportMessage}`);
  }, [message, reportMessage]);

  // The screen has no footer: a second tap on Accept would land on it and show the customer the ticket.
  return (
    <Screen variant="plain" title={t('title')} hasOfflineStrip={false}>
      <ScrollBody contentStyle={styles.content}>
        <View style={styles.halo}>
          <View style={styles.badge}>
            <Icon icon={faCheck} size={32} color="surface" />
          </View>
        </View>
        <Text role="heading" variant="title" align="center">
          {t('thankYou.title')}
        </Text>
        <Text variant="input" color="onSurfaceVariant" align="center">
          {message}
        </Text>
        <Notice type={reportRecipients.length > 0 ? 'info' : 'neutral'} icon={faEnvelope} message={reportMessage} />
        <View style={styles.actions}>
          <Button label={t('actions.done')} onPress={navigation.goBack} />
          <ShareReportButton variant="tonal" signature={signature} isDisabled={!signature} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

function createStyles({ radii, sizes, spacing, tones }) {
  const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill };
  return {
    content: { justifyContent: 'center', paddingHorizontal: spacing.xl },
    halo: { ...circle, alignSelf: 'center', width: 112, height: 112, backgroundColor: tones.green.fill },
    badge: { ...circle, width: 72, height: 72, backgroundColor: tones.green.text },
    actions: { gap: spacing.sm, marginTop: spacing.lg, marginBottom: sizes.button + spacing.md },
  };
}
