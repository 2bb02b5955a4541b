import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';

/** Turns Close and Android's back button into `onCancel`, because the screen below shows internal comments. */
export function useCancelGuard({ hasInk, isSaving, onCancel }) {
  const { t } = useTranslation('signOff');
  const confirm = useConfirm();

  function confirmDiscard() {
    return confirm({
      icon: faTrash,
      title: t('discardSignature.title'),
      message: t('discardSignature.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discardSignature.keep'),
      isDestructive: true,
    });
  }

  usePreventRemove(true, async () => {
    if (isSaving) return;
    if (!hasInk || (await confirmDiscard())) onCancel();
  });
}
