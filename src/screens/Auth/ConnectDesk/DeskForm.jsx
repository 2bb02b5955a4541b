import { faHeadset } from '@fortawesome/free-solid-svg-icons/faHeadset';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Notice } from '@components/molecules/Notice';
import { SubmitButton } from '@components/molecules/SubmitButton';
import { TextField } from '@components/molecules/TextField';
import { UnsentWorkCard } from '@components/organisms/sync/UnsentWorkCard';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { createMessage, createTextSchema } from '@formatters/input/inputSchemas';
import { useAction } from '@hooks/actions/useAction';
import { useForm } from '@hooks/forms/useForm';
import { useDesksWithUnsentWork } from '@hooks/session/useClosedDeskWork';
import { LIMITS } from '@waydesk/domain';
import { ConnectDeskFrame } from './ConnectDeskFrame';
import { SignedInCard } from './SignedInCard';

const deskSchema = object({
  identifier: createTextSchema({ ...LIMITS.deskIdentifier, requiredKey: 'auth:connectDesk.identifierRequired' }),
});

export function DeskForm() {
  const { t } = useTranslation('auth');
  const { logger } = useServices();
  const session = useSession();
  const [isDeskUnknown, setIsDeskUnknown] = useState(false);
  const signOut = useAction(session.signOut);
  const earlierDesks = useDesksWithUnsentWork();
  const form = useForm({ initialValues: { identifier: '' }, validationSchema: deskSchema, onSubmit: connectDesk });

  async function connectDesk({ identifier }, { setFieldError }) {
    setIsDeskUnknown(false);
    try {
      await session.connectDesk(identifier);
      return true;
    } catch (error) {
      if (error.code !== 'desk_not_found') throw error;
      logger.info('desk identifier refused', error);
      setIsDeskUnknown(true);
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
          onSubmitEditing={form.submitInput}
        />
        {isDeskUnknown && <Notice message={t('connectDesk.notFoundHelp')} />}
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
