import type { SQL } from 'drizzle-orm';
import type { Queryable } from './database';

/** Executes `statements` in order. A generator builds each one while PostgreSQL executes the one before. */
export async function executePipelined(queryable: Queryable, statements: Iterable<SQL>): Promise<void> {
  let execution: Promise<unknown> | undefined;
  try {
    for (const statement of statements) {
      // Drizzle compiles the query here, and sends it only when its own execute method is called.
      const query = queryable.execute(statement);
      await execution;
      execution = query.execute();
    }
  } finally {
    await execution;
  }
}
