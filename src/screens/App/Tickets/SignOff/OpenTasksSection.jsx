import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { excludeRefused } from '@calculations/refusedRecords';
import { Button } from '@components/atoms/Button';
import { CheckboxRow } from '@components/molecules/CheckboxRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useAction } from '@hooks/actions/useAction';
import { useTaskCommands, useTasks } from '@hooks/records/useTasks';

const COLLAPSED_TASK_COUNT = 3;

/** The tasks that the summary leaves out. One that is ticked here stays listed, so that a slip can be undone. */
export function OpenTasksSection({ ticketId, isReadOnly }) {
  const { t } = useTranslation('signOff');
  const { data: allTasks = [] } = useTasks(ticketId);
  const [touchedIds, setTouchedIds] = useState([]);
  const [isExpanded, setIsExpanded] = useState(false);
  const tasks = excludeRefused(allTasks).filter(({ id, done }) => !done || touchedIds.includes(id));
  const shownTasks = isExpanded ? tasks : tasks.slice(0, COLLAPSED_TASK_COUNT);
  const openCount = tasks.filter(({ done }) => !done).length;

  if (tasks.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={openCount > 0 ? t('openTasks.title', { count: openCount }) : t('openTasks.allDone')}
        titleColor={openCount > 0 ? 'amber' : undefined}
        detail={openCount > 0 ? t('openTasks.detail') : undefined}
      />
      <RowGroup>
        {shownTasks.map((task) => (
          <OpenTaskRow
            key={task.id}
            task={task}
            isReadOnly={isReadOnly}
            onTouch={() => setTouchedIds((ids) => [...ids, task.id])}
          />
        ))}
        {shownTasks.length < tasks.length && (
          <Button
            variant="text"
            size="small"
            label={t('changes.showMore', { count: tasks.length - shownTasks.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

function OpenTaskRow({ task, isReadOnly, onTouch }) {
  const { setTaskDone } = useTaskCommands();
  const toggling = useAction((isDone) => {
    onTouch();
    return setTaskDone(task, isDone);
  });

  return <CheckboxRow label={task.text} isChecked={task.done} disabled={isReadOnly} onChange={toggling.runAction} />;
}
