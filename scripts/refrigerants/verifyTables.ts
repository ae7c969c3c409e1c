/** Compares the bundled PT tables with published points. docs/refrigerants.md describes the CSV columns. */
import { readFileSync } from 'node:fs';
import { REFRIGERANTS } from '../../src/services/refrigerants/refrigerants';
import { calculateErrorK, parsePublishedPoints, type PublishedPoint } from './publishedPoints';

const TOLERANCE_K = 0.5;

function formatSummary(label: string, points: readonly PublishedPoint[]): string {
  const worstErrorK = Math.max(...points.map(calculateErrorK));
  const result = points.length === 0 ? 'not checked' : `worst error ${worstErrorK.toFixed(2)} K`;
  return `${label.padEnd(12)}${String(points.length).padStart(4)} points, ${result}`;
}

function verifyTables(csvPath: string | undefined): void {
  if (!csvPath) {
    throw new Error('Usage: npx tsx scripts/refrigerants/verifyTables.ts <published-points.csv>');
  }
  const points = parsePublishedPoints(readFileSync(csvPath, 'utf8'));
  for (const { id } of REFRIGERANTS) {
    const refrigerantPoints = points.filter((point) => point.refrigerant === id);
    console.log(formatSummary(id, refrigerantPoints));
  }
  console.log(formatSummary('All', points));

  const failedPoints = points.filter((point) => calculateErrorK(point) > TOLERANCE_K);
  if (failedPoints.length > 0) {
    console.table(failedPoints);
    throw new Error(`${failedPoints.length} of ${points.length} points exceed ${TOLERANCE_K} K`);
  }
}

try {
  verifyTables(process.argv[2]);
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
