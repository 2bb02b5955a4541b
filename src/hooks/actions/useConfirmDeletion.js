import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';

/** Returns an async function that asks whether to delete something and resolves to the answer. */
export function useConfirmDeletion() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return function confirmDeletion({ title, message }) {
    return confirm({ title, message, icon: faTrash, confirmLabel: t('actions.delete'), isDestructive: true });
  };
}
