import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';

/** The review shows what was left out, so the customer is asked to hand the phone back before it opens. */
export function useConfirmHandBack(technicianName) {
  const { t } = useTranslation('signOff');
  const confirm = useConfirm();

  return function confirmHandBack({ hasInk }) {
    return confirm({
      icon: faMobileScreen,
      title: t('handBack.title', { name: technicianName }),
      message: t(hasInk ? 'handBack.messageWithInk' : 'handBack.message'),
      confirmLabel: t('handBack.confirm'),
      cancelLabel: t('handBack.keepReading'),
      isDestructive: hasInk,
    });
  };
}
