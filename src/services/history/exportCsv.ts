import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import { getCurrentReadings } from '../../../common/measurement/reading';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { UnitFormatter } from '../../../common/units/formatter';
import type { SqlExecutor } from '../storage/database';
import { selectRecords } from '../storage/recordTables';
import { createCsvColumns, type CsvRow } from './csvColumns';
import { listReadingSets, type HistoryFilter } from './listReadingSets';

const EXPORT_PAGE_SIZE = 500;

/** Excel needs the byte order mark to read UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** A cell that a spreadsheet would evaluate. Papa Parse's own pattern misses text with a line break. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

async function getNamesById(
  executor: SqlExecutor,
  entity: 'site' | 'member',
): Promise<Map<string | null, string>> {
  const records = await selectRecords(executor, entity, '');
  return new Map(records.map(({ id, name }) => [id, name]));
}

/** Returns every set that matches `filter` as CSV, in the units and number format of `formatter`. */
export async function exportCsv(
  executor: SqlExecutor,
  filter: HistoryFilter,
  t: TFunction,
  formatter: UnitFormatter,
): Promise<string> {
  const columns = createCsvColumns(t, formatter);
  const siteNames = await getNamesById(executor, 'site');
  const memberNames = await getNamesById(executor, 'member');
  const options = {
    delimiter: formatter.units.decimalSeparator === ',' ? ';' : ',',
    escapeFormulae: FORMULA_PATTERN,
  };

  function getCells(readingSet: ReadingSet): (string | undefined)[] {
    const row: CsvRow = {
      readingSet,
      currentReadings: getCurrentReadings(readingSet.readings),
      siteName: siteNames.get(readingSet.siteId),
      authorName: memberNames.get(readingSet.createdBy),
    };
    return columns.map((column) => column.getCell(row));
  }

  const chunks = [Papa.unparse([columns.map((column) => column.header)], options)];
  let page = await listReadingSets(executor, filter, undefined, EXPORT_PAGE_SIZE);
  while (page.length > 0) {
    chunks.push(Papa.unparse(page.map(getCells), options));
    page = await listReadingSets(executor, filter, page.at(-1), EXPORT_PAGE_SIZE);
  }
  return BYTE_ORDER_MARK + chunks.join('\r\n');
}
