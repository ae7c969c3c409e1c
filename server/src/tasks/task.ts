import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Queryable } from '../database/database';
import type { ServerDependencies } from '../dependencies';

/** Background work that is retried with exponential backoff while `run` throws. It can run more than once. */
export interface Task<TPayload> {
  name: string;
  payloadSchema: z.ZodType<TPayload>;
  maxAttempts: number;
  run(payload: TPayload, dependencies: ServerDependencies, attempt: { isLast: boolean }): Promise<void>;
}

/**
 * Given a transaction, the task is queued only if that transaction commits. It replaces a queued task with
 * the same `deduplicationKey`. The payload is stored in plain text, so it must hold no secret.
 */
export async function enqueueTask<TPayload>(
  queryable: Queryable,
  task: Task<TPayload>,
  payload: TPayload,
  deduplicationKey?: string,
): Promise<void> {
  await queryable.execute(sql`
    select graphile_worker.add_job(
      ${task.name},
      ${JSON.stringify(payload)}::json,
      max_attempts => ${task.maxAttempts},
      job_key => ${deduplicationKey ? `${task.name}:${deduplicationKey}` : null}
    )`);
}
