import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { useAction } from '@hooks/actions/useAction';
import { useRecoveryCommands } from '@hooks/sync/useRecovery';

/** Returns an action that discards a failed change after a confirmation that lists everything that goes with it. */
export function useDiscardChange({ operation, leadOperation }, formatTitle) {
  const { t } = useTranslation('sync');
  const confirm = useConfirm();
  const { planDiscard, discardOperation } = useRecoveryCommands();

  function formatSection(key, operations) {
    if (operations.length === 0) return [];
    return ['', t(key, { count: operations.length }), ...operations.map((listed) => `• ${formatTitle(listed)}`)];
  }

  return useAction(async () => {
    const { dependents, unlinked } = planDiscard(operation);
    const discarded = [operation, ...dependents];
    const first = discarded.includes(leadOperation) ? leadOperation : operation;
    const lines = [
      t('discard.message', { title: formatTitle(first) }),
      ...formatSection(
        'discard.dependents',
        discarded.filter((other) => other !== first),
      ),
      ...formatSection('discard.unlinked', unlinked),
    ];
    const isConfirmed = await confirm({
      icon: faTrash,
      title: t('discard.question'),
      message: lines.join('\n'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discard.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await discardOperation(operation.id);
  });
}
