import { faHeadset } from '@fortawesome/free-solid-svg-icons/faHeadset';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { SubmitButton } from '@components/molecules/SubmitButton';
import { TextField } from '@components/molecules/TextField';
import { UnsentWorkCard } from '@components/organisms/sync/UnsentWorkCard';
import { useSession } from '@context/SessionContext';
import { createMessage, createTextSchema } from '@formatters/inputSchemas';
import { useAction } from '@hooks/useAction';
import { useForm } from '@hooks/useForm';
import { useDesksWithUnsentWork } from '@hooks/useUnsentWork';
import { LIMITS } from '@waydesk/domain';
import { ConnectDeskFrame } from './ConnectDeskFrame';
import { SignedInCard } from './SignedInCard';

const deskSchema = object({
  identifier: createTextSchema({ ...LIMITS.deskIdentifier, requiredKey: 'auth:connectDesk.identifierRequired' }),
});

export function DeskForm() {
  const { t } = useTranslation('auth');
  const session = useSession();
  const signOut = useAction(session.signOut);
  const earlierDesks = useDesksWithUnsentWork();
  const form = useForm({ initialValues: { identifier: '' }, validationSchema: deskSchema, onSubmit: connectDesk });

  async function connectDesk({ identifier }, { setFieldError }) {
    try {
      await session.connectDesk(identifier);
      return true;
    } catch (error) {
      if (error.code !== 'desk_not_found') throw error;
      setFieldError('identifier', createMessage('errors.desk_not_found'));
      return false;
    }
  }

  return (
    <FormikProvider value={form}>
      <ConnectDeskFrame
        icon={faHeadset}
        title={t('connectDesk.title')}
        message={t('connectDesk.message')}
        signOut={signOut}
        footer={<SubmitButton form={form} label={t('connectDesk.submit')} />}
      >
        <TextField
          name="identifier"
          label={t('connectDesk.identifier')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <SignedInCard />
        {earlierDesks.map((desk) => (
          <UnsentWorkCard
            key={desk.id}
            desk={desk}
            message={t('unsentWork.earlierDesk', { desk: desk.name, identifier: desk.identifier })}
          />
        ))}
      </ConnectDeskFrame>
    </FormikProvider>
  );
}
