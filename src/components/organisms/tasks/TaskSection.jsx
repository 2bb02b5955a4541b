import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { excludeRefused } from '@calculations/refusedRecords';
import { ListRow } from '@components/molecules/ListRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SectionRows } from '@components/organisms/SectionRows';
import { useChecklists } from '@hooks/records/useChecklists';
import { useTasks } from '@hooks/records/useTasks';
import { ChecklistSheet } from './ChecklistSheet';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

export function TaskSection({ ticketId, isReadOnly }) {
  const { t } = useTranslation('tickets');
  const tasksQuery = useTasks(ticketId);
  const { data: checklists = [] } = useChecklists();
  const [sheet, setSheet] = useState(null);
  const [isChoosingChecklist, setIsChoosingChecklist] = useState(false);
  const openRenameSheet = useCallback((task) => setSheet({ task }), []);
  const tasks = tasksQuery.data ?? [];
  const countedTasks = excludeRefused(tasks);
  const progress = { done: countedTasks.filter((task) => task.done).length, total: countedTasks.length };

  return (
    <>
      <SectionHeader
        title={countedTasks.length > 0 ? t('tasks.titleWithProgress', progress) : t('tasks.title')}
        actionLabel={t('tasks.add')}
        onAction={isReadOnly ? undefined : () => setSheet({})}
      />
      <SectionRows
        query={tasksQuery}
        resource="tasks"
        emptyIcon={faListCheck}
        emptyMessage={t('tasks.empty')}
        renderRow={(task) => <TaskRow key={task.id} task={task} isReadOnly={isReadOnly} onRename={openRenameSheet} />}
        footer={
          !isReadOnly &&
          checklists.length > 0 && (
            <ListRow
              icon={faClipboardList}
              title={t('checklists.add')}
              titleColor="primary"
              hasChevron={false}
              onPress={() => setIsChoosingChecklist(true)}
            />
          )
        }
      />
      {isChoosingChecklist && (
        <ChecklistSheet ticketId={ticketId} checklists={checklists} onDismiss={() => setIsChoosingChecklist(false)} />
      )}
      {sheet && <TaskSheet ticketId={ticketId} task={sheet.task} onDismiss={() => setSheet(null)} />}
    </>
  );
}
