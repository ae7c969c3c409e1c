import Papa from 'papaparse';
import { z } from 'zod';
import { convertFahrenheitToCelsius, KPA_PER_PSI } from '../../common/units/units';
import { convertGaugeToAbsoluteKPa } from '../../src/services/refrigerants/atmosphere';
import { getRefrigerant } from '../../src/services/refrigerants/refrigerants';
import { getSaturationTemperatureC } from '../../src/services/refrigerants/saturation';

const CHART_ELEVATION_M = 0;

const numberCellSchema = z.string().min(1).pipe(z.coerce.number());

const publishedPointSchema = z.object({
  refrigerant: z.string(),
  temperature: numberCellSchema,
  temperature_unit: z.enum(['F', 'C']),
  pressure: numberCellSchema,
  pressure_unit: z.enum(['psig', 'psia', 'kPa_abs']),
  point: z.enum(['bubble', 'dew', 'single']),
});
export type PublishedPoint = z.infer<typeof publishedPointSchema>;

export function parsePublishedPoints(csvText: string): PublishedPoint[] {
  const { data: rows } = Papa.parse(csvText, {
    header: true,
    newline: '\n',
    skipEmptyLines: 'greedy',
    transform: (cell) => cell.trim(),
    transformHeader: (header) => header.trim().toLowerCase(),
  });
  if (rows.length === 0) {
    throw new Error('csvText must have a header and at least one data row');
  }
  return rows.map((row, index) => {
    const result = publishedPointSchema.safeParse(row);
    if (!result.success) {
      throw new Error(`Data row ${index + 1} is invalid:\n${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}

/**
 * Returns the absolute difference between the table's and the published temperature at the published
 * pressure, or Infinity when that pressure is outside the table.
 */
export function calculateErrorK(publishedPoint: PublishedPoint): number {
  const { refrigerant, temperature, temperature_unit: temperatureUnit, point } = publishedPoint;
  const publishedC = temperatureUnit === 'F' ? convertFahrenheitToCelsius(temperature) : temperature;
  const tableC = getSaturationTemperatureC(
    getRefrigerant(refrigerant),
    getPressureKPaAbsolute(publishedPoint),
    point === 'single' ? 'bubble' : point,
  );
  return tableC === undefined ? Infinity : Math.abs(tableC - publishedC);
}

function getPressureKPaAbsolute({ pressure, pressure_unit: pressureUnit }: PublishedPoint): number {
  switch (pressureUnit) {
    case 'psig':
      return convertGaugeToAbsoluteKPa(pressure * KPA_PER_PSI, CHART_ELEVATION_M);
    case 'psia':
      return pressure * KPA_PER_PSI;
    case 'kPa_abs':
      return pressure;
  }
}
