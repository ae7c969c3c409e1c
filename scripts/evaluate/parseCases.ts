import Papa from 'papaparse';
import { CASE_COLUMNS, labCaseSchema, normalizeCode, type LabCase } from './caseRow';

const REQUIRED_COLUMNS = ['case_id', 'mode', 'metering', 'refrigerant'];

/** An empty cell, or what R, pandas and spreadsheets write for a missing value. */
const MISSING_VALUE = /^(|nan|na|#?n\/a)$/i;
const DECIMAL_COMMA_NUMBER = /^-?\d+,\d+$/;
const THOUSANDS_POINT_NUMBER = /^\d{1,2}\.\d{3}$/;

/**
 * Rows above the header and empty rows are skipped. An empty cell or an absent column is a missing reading.
 * Throws an error that names the row, column and value of the first invalid row.
 */
export function parseCases(csvText: string): LabCase[] {
  const rows = splitRows(csvText);
  const headerIndex = rows.findIndex((cells) =>
    REQUIRED_COLUMNS.every((column) => cells.map(normalizeCode).includes(column)),
  );
  const columns = parseHeader(rows[headerIndex]);
  const dataRows = rows.slice(headerIndex + 1);
  if (dataRows.length === 0) {
    throw new Error('the file must have at least one data row below its header');
  }
  return dataRows.map((cells, index) => parseRow(cells, columns, index + 1));
}

function splitRows(csvText: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(csvText.replace(/\r\n?/g, '\n'), {
    skipEmptyLines: 'greedy',
    transform: (cell) => cell.trim(),
  });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new Error(`row ${(quoteError.row ?? 0) + 1}: ${quoteError.message}`);
  }
  return data;
}

function parseHeader(header: readonly string[] | undefined): string[] {
  if (!header) {
    throw new Error(`the file must be UTF-8 CSV with the columns ${REQUIRED_COLUMNS.join(', ')}`);
  }
  const columns = header.map(normalizeCode);
  const repeatedColumn = CASE_COLUMNS.find(
    (column) => columns.indexOf(column) !== columns.lastIndexOf(column),
  );
  if (repeatedColumn) {
    throw new Error(`the header must have one ${repeatedColumn} column, received several`);
  }
  return columns;
}

function parseRow(cells: readonly string[], columns: readonly string[], rowNumber: number): LabCase {
  // An unquoted decimal comma adds a cell and shifts every later value into the wrong column.
  if (cells.length > columns.length) {
    throw new Error(
      `data row ${rowNumber} must have at most ${columns.length} cells, received ${cells.length}`,
    );
  }
  const entries = CASE_COLUMNS.map((column) => [column, cells[columns.indexOf(column)] ?? ''] as const);
  const row = Object.fromEntries(entries.filter(([, cell]) => !MISSING_VALUE.test(cell)));

  const groupedNumber = Object.values(row).find((cell) => THOUSANDS_POINT_NUMBER.test(cell));
  if (groupedNumber && Object.values(row).some((cell) => DECIMAL_COMMA_NUMBER.test(cell))) {
    throw new Error(`data row ${rowNumber} has decimal commas, so remove the point from "${groupedNumber}"`);
  }
  const result = labCaseSchema.safeParse(row);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const column = String(path[0]);
      return `${column} ${message}, received ${JSON.stringify(row[column] ?? '')}`;
    });
    throw new Error(`data row ${rowNumber}: ${problems.join('; ')}`);
  }
  return result.data;
}
