import type { Coordinates } from '../../../common/api/geo';
import type { Site } from '../../../common/records/site';
import type { SqlExecutor } from '../storage/database';

export type SitePin = Pick<Site, 'id' | 'name'> & Coordinates;

/** SQLite reads a negative limit as none. */
const NO_LIMIT = -1;

/** The sites that have coordinates, most recently stored first. */
export function listSitePins(executor: SqlExecutor, maxCount = NO_LIMIT): Promise<SitePin[]> {
  return executor.getAll<SitePin>(
    `SELECT id, record ->> 'name' AS name, record ->> 'lat' AS lat, record ->> 'lng' AS lng
     FROM sites WHERE deleted = 0 AND lat IS NOT NULL AND lng IS NOT NULL ORDER BY rowid DESC LIMIT ?`,
    [maxCount],
  );
}
