import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { readConcurrentChanges, selectReplacedValues } from '@repositories/concurrentEditRepository';
import { omitFields } from '@waydesk/domain';
import { useChangeFormatters } from '../formatting/useChangeFormatters';
import { useWorkspaceCommand, useWorkspaceQuery } from '../records/useWorkspaceQuery';

const KEEP_STORED_VALUES = 'keepStoredValues';

/**
 * Holds the record that a form was opened on, and watches the form's `fields` for changes made meanwhile.
 * Without `record`, as in a form that creates one, there are never any.
 * @returns {{ openedRecord?: object, concurrentChanges: object[], saveEdit: Function }}
 */
export function useRecordEdit(resource, record, fields) {
  const { t } = useTranslation('sync');
  const confirm = useConfirm();
  const { formatFieldLines, formatFieldValues } = useChangeFormatters();
  const readChanges = useWorkspaceCommand(readConcurrentChanges);
  const [openedRecord] = useState(record);
  const { data: changes } = useWorkspaceQuery({
    queryKey: ['concurrent-changes', openedRecord?.id, openedRecord?.changedAt, openedRecord?.updatedAt, fields],
    resources: [resource],
    read: (workspace) => readConcurrentChanges(workspace, resource, openedRecord, fields),
    enabled: Boolean(openedRecord),
  });

  function confirmReplacement(values, referencedRecords) {
    const lines = formatFieldLines(resource, values, referencedRecords);
    return confirm({
      icon: faCodeCompare,
      title: t('concurrentEdit.question'),
      message: [t('concurrentEdit.message'), ...lines].join('\n\n'),
      confirmLabel: t('concurrentEdit.replace'),
      alternative: { label: t('concurrentEdit.keep'), result: KEEP_STORED_VALUES },
      cancelLabel: t('concurrentEdit.keepEditing'),
    });
  }

  /**
   * Asks before `formValues` replace a change made meanwhile, then calls `update(seenRecord, values)`.
   * @returns {Promise<boolean>} false if the user goes back to the form
   */
  async function saveEdit(formValues, update) {
    const { values: concurrentValues, referencedRecords } = await readChanges(resource, openedRecord, fields);
    const replacedValues = selectReplacedValues(resource, { openedRecord, concurrentValues, formValues });
    const replacedFields = Object.keys(replacedValues);
    const decision = replacedFields.length === 0 || (await confirmReplacement(replacedValues, referencedRecords));
    if (!decision) return false;

    const values = decision === KEEP_STORED_VALUES ? omitFields(formValues, replacedFields) : formValues;
    if (Object.keys(values).length > 0) await update({ ...openedRecord, ...replacedValues }, values);
    return true;
  }

  const concurrentChanges = changes ? formatFieldValues(resource, changes.values, changes.referencedRecords) : [];
  return { openedRecord, concurrentChanges, saveEdit };
}
