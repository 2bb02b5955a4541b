import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';

/** Returns an async function that asks whether to discard input and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return function confirmDiscard() {
    return confirm({
      icon: faTrash,
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discard.keepEditing'),
      isDestructive: true,
    });
  };
}

/**
 * Asks before the screen is removed while `isDirty`. `hasUnsavedInput` is called at removal time,
 * so a screen that has just saved can leave before it renders again.
 */
export function useDiscardGuard(isDirty, hasUnsavedInput = () => true) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(isDirty, async ({ data }) => {
    if (!hasUnsavedInput() || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
}
