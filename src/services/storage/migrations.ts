/**
 * A record table holds the record as JSON, plus the columns that queries filter or sort by.
 * There are no foreign keys, because a pull can deliver a child before its parent.
 */
const INITIAL_SCHEMA = `
  CREATE TABLE reading_sets (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    site_id TEXT,
    equipment_id TEXT,
    search_text TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX reading_sets_by_time ON reading_sets (created_at, id, search_text) WHERE deleted = 0;
  CREATE INDEX reading_sets_by_site ON reading_sets (site_id, created_at, id) WHERE site_id IS NOT NULL;
  CREATE INDEX reading_sets_by_equipment ON reading_sets (equipment_id, created_at, id)
    WHERE equipment_id IS NOT NULL;

  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX sites_by_name ON sites (search_text, id) WHERE deleted = 0;

  CREATE TABLE equipment (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    site_id TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX equipment_by_site ON equipment (site_id);

  CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    site_id TEXT NOT NULL,
    scheduled_for TEXT NOT NULL,
    assignee TEXT,
    record TEXT NOT NULL
  );
  CREATE INDEX jobs_by_time ON jobs (scheduled_for) WHERE deleted = 0;
  CREATE INDEX jobs_by_site ON jobs (site_id);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    site_id TEXT,
    set_id TEXT,
    record TEXT NOT NULL
  );
  CREATE INDEX photos_by_site ON photos (site_id);
  CREATE INDEX photos_by_set ON photos (set_id);

  CREATE TABLE photo_operations (
    sequence INTEGER PRIMARY KEY,
    photo_id TEXT NOT NULL UNIQUE,
    op TEXT NOT NULL,
    failure TEXT
  );

  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    site_id TEXT,
    sent_at TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX reports_by_time ON reports (sent_at, id);
  CREATE INDEX reports_by_site ON reports (site_id, sent_at, id);

  CREATE TABLE report_drafts (
    id TEXT PRIMARY KEY,
    updated_at TEXT NOT NULL,
    draft TEXT NOT NULL,
    link_request TEXT
  );

  CREATE TABLE queued_reports (
    id TEXT PRIMARY KEY,
    queued_at TEXT NOT NULL,
    request TEXT NOT NULL,
    posted_at TEXT,
    refusal TEXT
  );

  CREATE TABLE members (id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, record TEXT NOT NULL);

  CREATE TABLE companies (id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, record TEXT NOT NULL);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    op TEXT NOT NULL,
    base_version INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    clock TEXT NOT NULL,
    payload TEXT NOT NULL
  );
  CREATE INDEX outbox_by_record ON outbox (record_id, entity);

  CREATE TABLE sync_issues (
    sequence INTEGER PRIMARY KEY,
    item_id TEXT NOT NULL UNIQUE,
    record_id TEXT NOT NULL,
    issue TEXT NOT NULL
  );

  CREATE TABLE sync_checkpoint (id INTEGER PRIMARY KEY CHECK (id = 1), checkpoint TEXT NOT NULL);
`;

/** The migration at index n upgrades format version n to n + 1. A released migration never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
