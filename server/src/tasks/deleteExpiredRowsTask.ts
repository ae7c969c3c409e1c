import { lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { sessions, signInCodes } from '../auth/tables';
import { rateLimitCounters } from '../rateLimits/tables';
import { shares } from '../shares/tables';
import type { Task } from './task';

const EXPIRING_TABLES = [sessions, signInCodes, rateLimitCounters, shares];

/** Reclaims space only. Every query of these tables checks `expiresAt` itself. */
export const deleteExpiredRowsTask: Task<unknown> = {
  name: 'delete_expired_rows',
  payloadSchema: z.unknown(),
  maxAttempts: 3,
  async run(_payload, { database }) {
    for (const table of EXPIRING_TABLES) {
      await database.delete(table).where(lt(table.expiresAt, sql`now()`));
    }
  },
};
