import { addMissingTasks, addTask, deleteTask, listTasks, renameTask, setTaskDone } from '@repositories/taskRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useTasks(ticketId) {
  return useWorkspaceQuery({
    queryKey: ['tasks', 'of', ticketId],
    resources: ['tasks'],
    read: (workspace) => listTasks(workspace, ticketId),
  });
}

export function useTaskCommands() {
  return {
    addTask: useWorkspaceCommand(addTask),
    addMissingTasks: useWorkspaceCommand(addMissingTasks),
    renameTask: useWorkspaceCommand(renameTask),
    setTaskDone: useWorkspaceCommand(setTaskDone),
    deleteTask: useWorkspaceCommand(deleteTask),
  };
}
