import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { formatEmail } from '@formatters/display/emailText';
import { LONG_SIGN_IN_CODE, SHORT_SIGN_IN_CODE } from '@waydesk/domain';
import { SignInFailure } from '../SignInFailure';
import { StepBody } from '../StepBody';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useCodeEntry } from './useCodeEntry';

// A new short code replaces the previous one, so the first email gets time to arrive.
const SHORT_CODE_RESEND_DELAY_SECONDS = 30;
const LONG_CODE_RESEND_DELAY_SECONDS = LONG_SIGN_IN_CODE.mailIntervalMinutes * 60;

export function CodeEntryScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { code, codeLength, error, refusal, isMalformed, isVerifying, changeText, submitCode, resendCode } =
    useCodeEntry(route.params);
  const isLongCode = codeLength === LONG_SIGN_IN_CODE.length;
  const { lifetimeMinutes } = isLongCode ? LONG_SIGN_IN_CODE : SHORT_SIGN_IN_CODE;
  const message = (
    <Trans
      t={t}
      i18nKey="code.message"
      values={{ email: formatEmail(email), codeLength, lifetimeMinutes }}
      components={{ email: <Text weight="semibold" /> }}
    />
  );

  return (
    <Screen
      title={t('signIn.title')}
      hasOfflineStrip={false}
      footer={<Button label={t('code.submit')} isLoading={isVerifying} onPress={submitCode} />}
    >
      <StepBody icon={faEnvelope} title={t('code.title')} message={message}>
        <CodeInput
          label={t('code.label')}
          code={code}
          codeLength={codeLength}
          isInvalid={isMalformed || Boolean(refusal)}
          onChangeText={changeText}
        />
        {isMalformed && (
          <Text role="alert" variant="secondary" color="error">
            {t('code.malformed', { codeLength })}
          </Text>
        )}
        {refusal && <Notice type="error" title={t('failed')} message={t(`code.refusal.${refusal}`)} />}
        {error && !refusal && <SignInFailure error={error} />}
        {isLongCode && !error && <Notice message={t('code.longCodeNote')} />}
        <View>
          <ResendButton
            delaySeconds={isLongCode ? LONG_CODE_RESEND_DELAY_SECONDS : SHORT_CODE_RESEND_DELAY_SECONDS}
            isCodeVoid={Boolean(refusal) && refusal !== 'incorrect'}
            onResend={resendCode}
          />
          <Button variant="text" size="small" label={t('code.otherEmail')} onPress={navigation.goBack} />
        </View>
        <Text variant="secondary" color="onSurfaceSubtle" align="center">
          {t('code.help')}
        </Text>
      </StepBody>
    </Screen>
  );
}
