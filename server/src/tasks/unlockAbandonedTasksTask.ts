import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Task } from './task';

const TASK_NAME = 'unlock_abandoned_tasks';

/** The SMTP and statement timeouts end a running task well before this. */
const MAX_LOCK_AGE = sql`interval '5 minutes'`;

/**
 * A task stays locked if its instance is killed or cannot record the result, and graphile-worker waits 4 hours
 * before it retries. Its function unlocks all tasks of a worker, so a worker with a recent task is skipped.
 */
export const unlockAbandonedTasksTask: Task<unknown> = {
  name: TASK_NAME,
  payloadSchema: z.unknown(),
  maxAttempts: 3,
  async run(_payload, { database }) {
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_by is not null and task_identifier <> ${TASK_NAME}
        group by locked_by having max(locked_at) < now() - ${MAX_LOCK_AGE}
      ))`);
  },
};
