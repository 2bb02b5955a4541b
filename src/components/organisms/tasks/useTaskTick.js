import { useState } from 'react';
import { useActionHandler } from '@hooks/actions/useAction';
import { useTaskCommands } from '@hooks/records/useTasks';

/**
 * `isDone` follows a press at once. `isSaving` is true from then until `task` has the stored change; if storing
 * fails, `isDone` is the task's again.
 */
export function useTaskTick(task) {
  const { setTaskDone } = useTaskCommands();
  const [tick, setTick] = useState(null);
  if (tick?.isStored && tick.task !== task) setTick(null);

  const handleChange = useActionHandler(async (isDone) => {
    setTick({ task, isDone, isStored: false });
    try {
      await setTaskDone(task, isDone);
      setTick({ task, isDone, isStored: true });
    } catch (error) {
      setTick(null);
      throw error;
    }
  });

  return { isDone: tick ? tick.isDone : task.done, isSaving: tick !== null, handleChange };
}
