import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { Button } from '@components/atoms/Button';
import { useAction } from '@hooks/actions/useAction';
import { useConfirmDeletion } from '@hooks/actions/useConfirmDeletion';

/** Asks `confirmTitle` and `confirmMessage` before it calls the async `onDelete`. A rejection is shown as a toast. */
export function DeleteButton({ label, confirmTitle, confirmMessage, onDelete }) {
  const confirmDeletion = useConfirmDeletion();
  const deletion = useAction(deleteIfConfirmed);

  async function deleteIfConfirmed() {
    if (await confirmDeletion({ title: confirmTitle, message: confirmMessage })) await onDelete();
  }

  return <Button variant="destructive" size="small" icon={faTrash} label={label} onPress={deletion.runAction} />;
}
