import type { Database } from '../database/database';

/** Runs a command's action against the database and prints the text that it returns. */
export type RunAction = (action: (database: Database) => Promise<string>) => Promise<void>;
