import type { UnitBaseline } from '../../../common/measurement/diagnosis';
import type { EfficiencyClass } from '../../../common/measurement/systemSetup';
import type { Range } from '../../../common/range';
import type { OperatingPoint } from '../grading/calculateSignals';
import { createTargetBand } from '../grading/precision';
import {
  calculateChartSuperheatK,
  findOffDesignCondition,
  ON_TARGET_TOLERANCE_K,
  TXV_SUPERHEAT_BAND_K,
  type ChargeTarget,
} from '../grading/targets';

export type ScoredSignal = 'superheat' | 'subcooling' | 'evaporator_td' | 'condenser_td' | 'approach';

/** The range in K inside which each signal is normal. A signal without a band is not scored. */
export type NormalBands = Partial<Record<ScoredSignal, Range>>;

/** California Title 24, appendix RA3.2: ±5 °F. */
const FIXED_ORIFICE_SUPERHEAT_TOLERANCE_K = 2.8;
const FIXED_ORIFICE_SUBCOOLING_BAND_K: Range = { min: 2.8, max: 11.1 };

const COOLING_EVAPORATOR_TD_BAND_K: Range = { min: 11.1, max: 22.2 };

/** A more efficient unit has a larger condenser, which runs closer to outdoor air: about 2.8 K per class. */
const COOLING_CONDENSER_BANDS: Record<EfficiencyClass, NormalBands> = {
  seer_16_plus: { condenser_td: { min: 2.8, max: 13.9 }, approach: { min: 0, max: 6.9 } },
  seer_13_to_15: { condenser_td: { min: 5.6, max: 16.7 }, approach: { min: 1.1, max: 8.3 } },
  seer_10_to_12: { condenser_td: { min: 8.3, max: 19.4 }, approach: { min: 1.1, max: 11.1 } },
  seer_below_10: { condenser_td: { min: 11.1, max: 22.2 }, approach: { min: 1.1, max: 13.9 } },
};
const DEFAULT_EFFICIENCY_CLASS: EfficiencyClass = 'seer_13_to_15';

const HEATING_COIL_BANDS: NormalBands = {
  evaporator_td: { min: 2.8, max: 16.7 },
  condenser_td: { min: 8.3, max: 25 },
};

export function getNormalBands(
  point: OperatingPoint,
  target: ChargeTarget,
  unitBaseline: UnitBaseline | null,
): NormalBands {
  const bands = { ...getLineBands(point, target), ...getCoilBands(point, unitBaseline) };
  if (!findOffDesignCondition(point)) {
    return bands;
  }
  // Part load and cold condenser air lower the signals of a healthy system and leave subcooling undefined.
  return {
    superheat: removeLowerLimit(bands.superheat),
    evaporator_td: removeLowerLimit(bands.evaporator_td),
    condenser_td: removeLowerLimit(bands.condenser_td),
    approach: removeLowerLimit(bands.approach),
  };
}

function getLineBands(point: OperatingPoint, target: ChargeTarget): NormalBands {
  if (point.setup.metering === 'txv') {
    return {
      superheat: TXV_SUPERHEAT_BAND_K,
      subcooling: target.isValid ? createTargetBand(target.targetK, ON_TARGET_TOLERANCE_K) : undefined,
    };
  }
  return {
    superheat: target.isValid
      ? createTargetBand(target.targetK, FIXED_ORIFICE_SUPERHEAT_TOLERANCE_K)
      : { min: -Infinity, max: getMaxSuperheatWithoutTargetK(point) },
    subcooling: FIXED_ORIFICE_SUBCOOLING_BAND_K,
  };
}

/** Beyond the humid and cold edges of the chart, a healthy fixed orifice runs above the general limit. */
function getMaxSuperheatWithoutTargetK(point: OperatingPoint): number {
  const chartSuperheatK = point.mode === 'cooling' ? calculateChartSuperheatK(point) : undefined;
  return Math.max(TXV_SUPERHEAT_BAND_K.max, (chartSuperheatK ?? 0) + FIXED_ORIFICE_SUPERHEAT_TOLERANCE_K);
}

function getCoilBands({ mode, setup }: OperatingPoint, unitBaseline: UnitBaseline | null): NormalBands {
  if (mode === 'heating') {
    return {
      evaporator_td: unitBaseline?.evaporatorTdK ?? HEATING_COIL_BANDS.evaporator_td,
      condenser_td: unitBaseline?.condenserTdK ?? HEATING_COIL_BANDS.condenser_td,
    };
  }
  const condenserBands = COOLING_CONDENSER_BANDS[setup.efficiencyClass ?? DEFAULT_EFFICIENCY_CLASS];
  return {
    evaporator_td: unitBaseline?.evaporatorTdK ?? COOLING_EVAPORATOR_TD_BAND_K,
    condenser_td: unitBaseline?.condenserTdK ?? condenserBands.condenser_td,
    approach: unitBaseline?.approachK ?? condenserBands.approach,
  };
}

function removeLowerLimit(band: Range | undefined): Range | undefined {
  return band && { min: -Infinity, max: band.max };
}
