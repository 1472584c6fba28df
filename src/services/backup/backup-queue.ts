import type { DatabaseConnection } from '../../database/connection';
import { createTaskQueue, type TaskQueue } from '../../domain/task-queue';
import type { Dependencies } from '../dependencies';

const taskQueues = new WeakMap<DatabaseConnection, TaskQueue>();

/**
 * Runs backups, restores and deletion one at a time. A backup spans several transactions, and must
 * not record its file against data or a directory that replaced its own.
 */
export function enqueueBackupTask<Result>(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  task: () => Promise<Result>,
): Promise<Result> {
  const enqueueTask = taskQueues.get(userDatabase) ?? createTaskQueue();
  taskQueues.set(userDatabase, enqueueTask);
  return enqueueTask(task);
}
