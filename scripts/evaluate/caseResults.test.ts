import { applyRunBaseline, evaluateCase, summarizeCases } from './caseResults';
import { parseCases } from './parseCases';

const HEADER =
  'case_id,mode,metering,refrigerant,suction_pressure_kpa_gauge,suction_line_c,return_dry_bulb_c,' +
  'outdoor_dry_bulb_c,liquid_pressure_kpa_gauge,liquid_line_c,fault,run_id,system_id';
const HEALTHY = '2689,40.3';
const UNDERCHARGED = '2450,41';
const WARM_CONDENSER = '2950,43.2';

function buildCases(...rows) {
  const lines = rows.map((row, index) => `${index},cooling,txv,R-410A,900,14,26.5,35,${row}`);
  return parseCases([HEADER, ...lines].join('\n'));
}

it('prints the grade, advice and ranked faults of a case', () => {
  const [labCase] = buildCases(UNDERCHARGED);

  expect(evaluateCase(labCase)).toEqual({
    caseId: '0',
    saturatedSuctionC: expect.closeTo(7.3, 1),
    saturatedLiquidC: expect.closeTo(42.1, 1),
    superheatK: expect.closeTo(6.7, 1),
    subcoolingK: expect.closeTo(1.1, 1),
    targetSuperheatK: null,
    superheatGrade: 'on_target',
    subcoolingGrade: 'low',
    chargeGraded: true,
    chargeAdvice: 'add',
    faultCodes: ['undercharge'],
    isAmbiguous: false,
  });
});

it('counts each measure over the rows that it applies to', () => {
  const cases = buildCases(
    `${HEALTHY},none`,
    `${UNDERCHARGED},none`,
    `${UNDERCHARGED},undercharge`,
    `${HEALTHY},outdoor_coil_blockage`,
  );

  expect(summarizeCases(cases)).toEqual({
    falseAlarms: { count: 1, total: 2 },
    trueFaultFirstAlone: { count: 1, total: 2 },
    wrongChargeAdvice: { count: 1, total: 3 },
  });
});

it('refuses to summarize unlabelled rows', () => {
  expect(() => summarizeCases(buildCases(HEALTHY))).toThrow('needs a fault label on every row');
});

it('tests a baseline only on the other runs of its own unit', () => {
  const baselineRows = Array(3).fill(`${HEALTHY},none,monday,roof`);
  const cases = buildCases(
    ...baselineRows,
    `${WARM_CONDENSER},none,friday,roof`,
    `${HEALTHY},none,friday,yard`,
  );

  expect(applyRunBaseline(cases, 'monday')).toMatchObject([
    { caseId: '3', input: { unitBaseline: { healthySetCount: 3 } } },
  ]);
});

it('refuses a baseline run with too few fault-free rows', () => {
  expect(() => applyRunBaseline(buildCases(`${HEALTHY},none,monday`), 'monday')).toThrow('received monday');
});
