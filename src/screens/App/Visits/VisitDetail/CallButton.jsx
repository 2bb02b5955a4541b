import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { usePhoneCall } from '@components/organisms/usePhoneCall';

/** Calls the only number at once, and otherwise asks whom to call. `contacts` all have a `phone`. */
export function CallButton({ contacts, isInAppBar = false }) {
  const { t } = useTranslation('visitDetail');
  const { startCall, numberSheet } = usePhoneCall(contacts, t('contact.choose'));
  const buttonProps = { icon: faPhone, label: t('call'), onPress: startCall };

  return (
    <>
      {isInAppBar ? (
        <IconButton variant="appBar" {...buttonProps} />
      ) : (
        <Button variant="tonal" size="small" {...buttonProps} />
      )}
      {numberSheet}
    </>
  );
}
