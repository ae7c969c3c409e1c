import { run, type Task as TaskHandler } from 'graphile-worker';
import { sendSignInCodeTask } from '../auth/sendSignInCodeTask';
import { createPool } from '../database/database';
import { unwrapQueryError } from '../database/errors';
import type { ServerDependencies } from '../dependencies';
import { sendReportEmailTask } from '../reports/sendReportEmailTask';
import { deleteExpiredRowsTask } from './deleteExpiredRowsTask';
import type { Task } from './task';
import { unlockAbandonedTasksTask } from './unlockAbandonedTasksTask';
import { createWorkerLogger } from './workerLogger';

const TASKS: Task<unknown>[] = [
  sendSignInCodeTask,
  sendReportEmailTask,
  deleteExpiredRowsTask,
  unlockAbandonedTasksTask,
];

const CRONTAB = [
  `0 * * * * ${deleteExpiredRowsTask.name} ?max=${deleteExpiredRowsTask.maxAttempts}`,
  `* * * * * ${unlockAbandonedTasksTask.name} ?max=${unlockAbandonedTasksTask.maxAttempts}`,
].join('\n');
const TASK_CONCURRENCY = 3;

function createTaskHandler(task: Task<unknown>, dependencies: ServerDependencies): TaskHandler {
  return async (payload, { job }) => {
    try {
      await task.run(task.payloadSchema.parse(payload), dependencies, {
        isLast: job.attempts >= job.max_attempts,
      });
    } catch (error) {
      // graphile-worker logs and stores the message.
      throw unwrapQueryError(error);
    }
  };
}

export async function startWorker(dependencies: ServerDependencies): Promise<{ stop: () => Promise<void> }> {
  const { config, logger } = dependencies;
  // The worker keeps one connection for LISTEN, so it does not share the pool that serves requests.
  const pool = createPool(
    {
      connectionString: config.DATABASE_URL,
      max: TASK_CONCURRENCY,
      connectionTimeoutMillis: config.DATABASE_CONNECTION_TIMEOUT_MS,
    },
    logger,
  );
  const runner = await run({
    pgPool: pool,
    logger: createWorkerLogger(logger),
    concurrency: TASK_CONCURRENCY,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: Object.fromEntries(TASKS.map((task) => [task.name, createTaskHandler(task, dependencies)])),
  });
  return {
    async stop() {
      await runner.stop();
      // The runner does not wait for the query that records a task's result. This one queues behind it.
      await Promise.allSettled([pool.query('select')]);
      await pool.end();
    },
  };
}
