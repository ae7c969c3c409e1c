import { randomUUID } from 'node:crypto';
import { createManualSample } from '../../common/measurement/reading';
import type { Slot } from '../../common/measurement/slots';
import type { ReadingSet } from '../../common/records/readingSet';
import type { RecordContent } from '../../common/records/recordFields';
import { SYSTEM_TYPES_BY_KIND } from '../../src/services/equipment/equipmentSetup';
import { evaluateReadingSet } from '../../src/services/grading/evaluateReadingSet';
import { createCoilInput } from '../../src/services/measurement/createCoilInput';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { DEMO_SITES, type DemoSite } from './demoSites';

interface DemoReadingSet extends Partial<Pick<ReadingSet, 'chosenFault' | 'isHealthy' | 'notes'>> {
  site: DemoSite;
  author: TestLogin;
  /** MM-DDTHH:mm of last year, which keeps the air temperatures in season. */
  savedAt: string;
  /** kPa gauge, °C and % RH. */
  values: Partial<Record<Slot, number>>;
}

const { activeSeat: sam, secondTechnician: dana } = TEST_LOGINS;
const { bakery, dentist, library } = DEMO_SITES;
const SUMMER_AIR = { return_dry_bulb: 24, return_rh: 50, outdoor_dry_bulb: 29 };

export const DEMO_READING_SETS: DemoReadingSet[] = [
  {
    site: dentist,
    author: dana,
    savedAt: '05-27T10:20',
    values: {
      ...SUMMER_AIR,
      suction_pressure: 720,
      liquid_pressure: 1990,
      suction_line: 16.5,
      liquid_line: 32.8,
    },
    chosenFault: 'undercharge',
    notes: 'Leaking valve core at the suction port.',
  },
  {
    site: dentist,
    author: dana,
    savedAt: '05-29T14:05',
    values: {
      ...SUMMER_AIR,
      suction_pressure: 875,
      liquid_pressure: 2205,
      suction_line: 12.5,
      liquid_line: 33,
    },
    isHealthy: true,
    notes: 'Replaced the core and weighed in the charge.',
  },
  {
    site: dentist,
    author: sam,
    savedAt: '07-15T09:40',
    values: {
      ...SUMMER_AIR,
      suction_pressure: 890,
      liquid_pressure: 2235,
      suction_line: 13.5,
      liquid_line: 33.2,
    },
    isHealthy: true,
  },
  {
    site: dentist,
    author: sam,
    savedAt: '09-03T11:15',
    values: {
      ...SUMMER_AIR,
      suction_pressure: 865,
      liquid_pressure: 2180,
      suction_line: 13.5,
      liquid_line: 32.9,
    },
    isHealthy: true,
  },
  {
    site: library,
    author: sam,
    savedAt: '08-12T13:30',
    values: {
      ...SUMMER_AIR,
      suction_pressure: 930,
      liquid_pressure: 2960,
      suction_line: 14,
      liquid_line: 44,
    },
    chosenFault: 'low_condenser_airflow',
    notes: 'Coil matted with cottonwood.',
  },
  {
    site: library,
    author: sam,
    savedAt: '08-12T14:45',
    values: {
      ...SUMMER_AIR,
      suction_pressure: 885,
      liquid_pressure: 2385,
      suction_line: 13,
      liquid_line: 35.5,
    },
    isHealthy: true,
    notes: 'After washing the coil.',
  },
  {
    site: bakery,
    author: dana,
    savedAt: '11-18T08:10',
    values: { suction_pressure: 315, liquid_pressure: 1560, suction_line: 0, liquid_line: 31 },
  },
];

/** Grades the values with the app's own evaluation. */
export function createDemoSetContent(demo: DemoReadingSet, capturedAt: string): RecordContent<ReadingSet> {
  const { site, values, chosenFault = null, isHealthy = false, notes = '' } = demo;
  const { kind, refrigerantId, metering, efficiencyClass, coolingTargetSubcoolingK } = site.equipment;
  const setup = {
    systemType: SYSTEM_TYPES_BY_KIND[kind][0],
    refrigerantId,
    metering,
    efficiencyClass,
    targetSubcoolingK: coolingTargetSubcoolingK,
    targetSuperheatK: null,
    elevationM: 0,
    isInverterOutsideTestMode: false,
  };
  const samples = Object.fromEntries(
    Object.entries(values).map(([slot, valueSI]) => [slot, createManualSample(valueSI, capturedAt)]),
  );
  const input = createCoilInput(setup, samples, null, randomUUID);
  return {
    ...input,
    siteId: site.id,
    equipmentId: site.equipmentId,
    label: '',
    coilIndex: 1,
    coilName: '',
    notes,
    chosenFault,
    chosenFaultText: '',
    isHealthy,
    vacuumTest: null,
    evaluation: evaluateReadingSet(input),
  };
}
