import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { Screen } from '@components/organisms/Screen';
import { SignInFailure } from '../SignInFailure';
import { StepBody } from '../StepBody';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useCodeEntry } from './useCodeEntry';

export function CodeEntryScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { code, error, isMalformed, isVerifying, changeText, submitCode, resendCode } = useCodeEntry(email);
  const message = (
    <Trans t={t} i18nKey="code.message" values={{ email }} components={{ email: <Text weight="semibold" /> }} />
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
          isInvalid={isMalformed || error?.code === 'invalid_code'}
          onChangeText={changeText}
        />
        {isMalformed && (
          <Text role="alert" variant="secondary" color="error">
            {t('code.malformed')}
          </Text>
        )}
        {error && <SignInFailure error={error} />}
        <View>
          <ResendButton onResend={resendCode} />
          <Button variant="text" size="small" label={t('code.otherEmail')} onPress={navigation.goBack} />
        </View>
        <Text variant="secondary" color="onSurfaceSubtle" align="center">
          {t('code.help')}
        </Text>
      </StepBody>
    </Screen>
  );
}
