import { addMissingTasks, addTask, deleteTask, listTasks, renameTask, setTaskDone } from '@repositories/taskRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useTasks(ticketId) {
  return useWorkspaceQuery(buildTasksQuery(ticketId));
}

export function buildTasksQuery(ticketId) {
  return {
    queryKey: ['tasks', 'of', ticketId],
    resources: ['tasks'],
    read: (workspace) => listTasks(workspace, ticketId),
    isRetained: true,
  };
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
