import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useConfirm } from '@context/ConfirmContext';
import { useAction } from '@hooks/useAction';

/** Asks `confirmTitle` and `confirmMessage` before it calls the async `onDelete`. A rejection is shown as a toast. */
export function DeleteButton({ label, confirmTitle, confirmMessage, onDelete }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deletion = useAction(deleteIfConfirmed);

  async function deleteIfConfirmed() {
    const isConfirmed = await confirm({
      title: confirmTitle,
      message: confirmMessage,
      icon: faTrash,
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete();
  }

  return <Button variant="destructive" size="small" icon={faTrash} label={label} onPress={deletion.run} />;
}
