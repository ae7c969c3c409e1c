import type { ServerConfig } from './config';
import { createDatabase, type Database } from './database/database';
import { createSmtpMailer, type Mailer } from './email/mailer';
import { createLogger, type Logger } from './logger';
import { createMediaStore } from './media/createMediaStore';
import type { MediaStore } from './media/mediaStore';

/** What routes and background tasks receive. */
export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
}

/** Opens no connection: each dependency connects on first use. */
export function createDependencies(config: ServerConfig): ServerDependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    database: createDatabase({
      url: config.DATABASE_URL,
      poolSize: config.DATABASE_POOL_SIZE,
      connectionTimeoutMs: config.DATABASE_CONNECTION_TIMEOUT_MS,
      logger,
    }),
    mailer: createSmtpMailer({ url: config.SMTP_URL, senderAddress: config.EMAIL_FROM }),
    mediaStore: createMediaStore(config),
  };
}
