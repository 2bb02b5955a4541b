import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { Button } from '@components/atoms/Button';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { TextField } from '@components/molecules/TextField';
import { useSession } from '@context/SessionContext';
import { formatEmail } from '@formatters/display/emailText';
import { createEmailSchema } from '@formatters/input/inputSchemas';
import { useForm } from '@hooks/forms/useForm';
import { useStyles } from '@hooks/layout/useStyles';
import { useSyncStatus } from '@hooks/sync/useSyncStatus';
import { LIMITS } from '@waydesk/domain';
import { SignInFailure } from '../SignInFailure';
import { KeptWork } from './KeptWork';
import { SignInHero } from './SignInHero';
import { SignInLayout } from './SignInLayout';
import { UnusualEmailButton } from './UnusualEmailButton';

const signInSchema = object({
  email: createEmailSchema({ ...LIMITS.email, isRequired: true, requiredKey: 'auth:signIn.emailRequired' }),
});

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { user, workspace, lockReason, requestSignInCode } = useSession();
  const { isOnline } = useSyncStatus();
  const form = useForm({
    initialValues: { email: user?.email ?? '' },
    validationSchema: signInSchema,
    onSubmit: requestCode,
  });
  const isOtherAccount = Boolean(workspace) && form.values.email.trim().toLowerCase() !== user.email;

  async function requestCode({ email }) {
    const { codeLength } = await requestSignInCode(email);
    navigation.navigate('CodeEntry', { email, codeLength });
  }

  return (
    <FormikProvider value={form}>
      <SignInLayout hero={<SignInHero hasNotices={Boolean(lockReason)} />}>
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {t(lockReason ? 'locked.title' : 'signIn.title')}
          </Text>
          {lockReason && <Text color="onSurfaceVariant">{t(`locked.${lockReason}`)}</Text>}
        </View>
        <TextField
          name="email"
          label={t('signIn.email')}
          hint={isOtherAccount ? t('locked.otherAccount', { email: formatEmail(user.email) }) : undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submitInput}
        />
        {form.submitError && <SignInFailure error={form.submitError} />}
        {!isOnline && !form.submitError && <Notice type="neutral" message={t('signIn.offline')} />}
        <Button label={t('signIn.submit')} isLoading={form.isSubmitting} onPress={form.submitInput} />
        <UnusualEmailButton onSubmit={requestCode} />
        {workspace && <KeptWork />}
        <View style={styles.note}>
          <Icon icon={faCircleInfo} size={15} style={styles.noteIcon} />
          <Text variant="secondary" color="onSurfaceVariant" style={styles.noteText}>
            {t('signIn.accountNote')}
          </Text>
        </View>
      </SignInLayout>
    </FormikProvider>
  );
}

function createStyles({ spacing }) {
  return {
    heading: { gap: spacing.xs, marginBottom: -spacing.xs },
    note: { flexDirection: 'row', gap: 10 },
    noteIcon: { marginTop: 2 },
    noteText: { flex: 1 },
  };
}
