import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { useAction } from '@hooks/useAction';
import { useChangeFormatters } from '@hooks/useChangeFormatters';
import { useDiscardOperation, useReadChangeSubject } from '@hooks/useUnsentChanges';

const MAX_NAMED_DEPENDENT_COUNT = 5;

/** Returns an action that discards a failed change after a confirmation that names what depends on it. */
export function useDiscardChange({ operation, dependents }) {
  const { t } = useTranslation('sync');
  const confirm = useConfirm();
  const { formatChangeTitle } = useChangeFormatters();
  const readChangeSubject = useReadChangeSubject();
  const discardOperation = useDiscardOperation();

  async function readTitle(queuedOperation) {
    return formatChangeTitle(queuedOperation, await readChangeSubject(queuedOperation));
  }

  async function buildMessage() {
    const lines = [t('discard.message', { title: await readTitle(operation) })];
    const titles = await Promise.all(dependents.slice(0, MAX_NAMED_DEPENDENT_COUNT).map(readTitle));
    const unnamedCount = dependents.length - titles.length;
    if (titles.length > 0) lines.push('', t('discard.dependents', { count: dependents.length }));
    lines.push(...titles.map((title) => `• ${title}`));
    if (unnamedCount > 0) lines.push(`• ${t('discard.more', { count: unnamedCount })}`);
    return lines.join('\n');
  }

  return useAction(async () => {
    const isConfirmed = await confirm({
      icon: faTrash,
      title: t('discard.question'),
      message: await buildMessage(),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discard.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await discardOperation(operation.id);
  });
}
