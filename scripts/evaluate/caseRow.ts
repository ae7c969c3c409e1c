import { z } from 'zod';
import { faultCodeSchema, type FaultCode } from '../../common/measurement/diagnosis';
import { createManualSample, type Reading } from '../../common/measurement/reading';
import { INPUT_LIMITS, SLOTS, type Slot } from '../../common/measurement/slots';
import {
  efficiencyClassSchema,
  ELEVATION_LIMITS_M,
  TARGET_LIMITS_K,
  type SystemType,
} from '../../common/measurement/systemSetup';
import { isInRange, type Range } from '../../common/range';
import type { EvaluationInput } from '../../common/records/readingSet';
import { MINUS_SIGN } from '../../common/units/formatter';
import { findRefrigerantByName } from '../../src/services/refrigerants/searchRefrigerants';

export interface LabCase {
  caseId: string;
  systemId: string | undefined;
  runId: string | undefined;
  /** The imposed fault. undefined: the row has no label. */
  trueFault: FaultCode | 'none' | undefined;
  input: EvaluationInput;
}

const SYSTEM_TYPES = {
  cooling: 'comfort_cooling',
  heating: 'heat_pump_heating',
  refrigeration: 'refrigeration',
} as const satisfies Record<string, SystemType>;

const CAPTURED_AT = new Date(0).toISOString();

const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;

function createNumberCell(limits: Range): z.ZodOptional<z.ZodType<number, string>> {
  return z
    .string()
    .overwrite((text) => text.replace(MINUS_SIGN, '-'))
    .regex(DECIMAL_NUMBER, 'must be a number without a unit or thousands separator')
    .refine((text) => !AMBIGUOUS_COMMA.test(text), 'has a comma that may separate decimals or thousands')
    .transform((text) => Number(text.replace(',', '.')))
    .refine((value) => isInRange(value, limits), `must be between ${limits.min} and ${limits.max}`)
    .optional();
}

function createCodeCell<const TCode extends string>(codes: readonly TCode[]): z.ZodType<TCode, string> {
  const error = `must be one of ${codes.join(', ')}`;
  return z.string({ error }).overwrite(normalizeCode).pipe(z.enum(codes, { error }));
}

/** "Fixed orifice" and "FIXED_ORIFICE" both become "fixed_orifice". */
export function normalizeCode(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

const rowSchema = z.object({
  case_id: z.string({ error: 'must not be empty' }),
  system_id: z.string().optional(),
  run_id: z.string().optional(),
  fault: createCodeCell(['none', 'outdoor_coil_blockage', ...faultCodeSchema.options]).optional(),
  mode: createCodeCell(['cooling', 'heating', 'refrigeration']),
  metering: createCodeCell(['txv', 'eev', 'fixed', 'fixed_orifice']),
  refrigerant: z
    .string({ error: 'must not be empty' })
    .transform((name) => findRefrigerantByName(name)?.id)
    .pipe(z.string({ error: 'must name a bundled refrigerant' })),
  efficiency_class: createCodeCell(efficiencyClassSchema.options).optional(),
  elevation_m: createNumberCell(ELEVATION_LIMITS_M),
  target_subcooling_k: createNumberCell(TARGET_LIMITS_K),
  target_superheat_k: createNumberCell(TARGET_LIMITS_K),
  suction_pressure_kpa_gauge: createNumberCell(INPUT_LIMITS.pressure),
  liquid_pressure_kpa_gauge: createNumberCell(INPUT_LIMITS.pressure),
  suction_line_c: createNumberCell(INPUT_LIMITS.temperature),
  liquid_line_c: createNumberCell(INPUT_LIMITS.temperature),
  return_dry_bulb_c: createNumberCell(INPUT_LIMITS.temperature),
  return_wet_bulb_c: createNumberCell(INPUT_LIMITS.temperature),
  return_rh_percent: createNumberCell(INPUT_LIMITS.relative_humidity),
  outdoor_dry_bulb_c: createNumberCell(INPUT_LIMITS.temperature),
  supply_dry_bulb_c: createNumberCell(INPUT_LIMITS.temperature),
});
type CaseRow = z.infer<typeof rowSchema>;

export const CASE_COLUMNS = Object.keys(rowSchema.shape);

/** Parses the non-empty cells of one row, keyed by column name. */
export const labCaseSchema = rowSchema.transform((row): LabCase => ({
  caseId: row.case_id,
  systemId: row.system_id,
  runId: row.run_id,
  trueFault: getTrueFault(row),
  input: {
    systemType: SYSTEM_TYPES[row.mode],
    metering: row.metering.startsWith('fixed') ? 'fixed_orifice' : 'txv',
    refrigerantId: row.refrigerant,
    elevationM: row.elevation_m ?? 0,
    targetSubcoolingK: row.target_subcooling_k ?? null,
    targetSuperheatK: row.target_superheat_k ?? null,
    efficiencyClass: row.efficiency_class ?? null,
    isInverterOutsideTestMode: false,
    readings: createReadings(row),
    checkAnswers: {},
    isSteadyState: null,
    unitBaseline: null,
  },
}));

function getTrueFault({ fault, mode }: CaseRow): LabCase['trueFault'] {
  if (fault !== 'outdoor_coil_blockage') {
    return fault;
  }
  return mode === 'heating' ? 'low_evaporator_airflow' : 'low_condenser_airflow';
}

function createReadings(row: CaseRow): Reading[] {
  const values: Partial<Record<Slot, number>> = {
    suction_pressure: row.suction_pressure_kpa_gauge,
    liquid_pressure: row.liquid_pressure_kpa_gauge,
    suction_line: row.suction_line_c,
    liquid_line: row.liquid_line_c,
    return_dry_bulb: row.return_dry_bulb_c,
    return_wet_bulb: row.return_wet_bulb_c,
    return_rh: row.return_rh_percent,
    outdoor_dry_bulb: row.outdoor_dry_bulb_c,
    supply_dry_bulb: row.supply_dry_bulb_c,
  };
  return SLOTS.flatMap((slot) => {
    const valueSI = values[slot];
    return valueSI === undefined
      ? []
      : { ...createManualSample(valueSI, CAPTURED_AT), id: slot, slot, revision: 0 };
  });
}
