/** The version of the record schemas. The server accepts this version and every earlier one. */
export const SYNC_SCHEMA_VERSION = 1;

export const MAX_PUSH_ITEM_COUNT = 500;

/** A larger body gets 413. The largest valid record is far smaller, so halving a batch always ends. */
export const MAX_PUSH_BODY_BYTES = 8 * 1024 * 1024;

export const PULL_PAGE_SIZE = 500;
