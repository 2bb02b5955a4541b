import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Screen } from '@components/organisms/Screen';
import { StepBody } from '../StepBody';

/** The app bar and body that the steps of Connect Desk share. `signOut` is an action; other props go to StepBody. */
export function ConnectDeskFrame({ signOut, footer, ...bodyProps }) {
  const { t } = useTranslation('auth');

  return (
    <Screen
      variant="plain"
      icon={faLink}
      title={t('connectDesk.barTitle')}
      hasOfflineStrip={false}
      actions={<Button variant="appBar" size="small" label={t('connectDesk.signOut')} onPress={signOut.runAction} />}
      footer={footer}
    >
      <StepBody {...bodyProps} />
    </Screen>
  );
}
