import { isNotNull } from 'drizzle-orm';
import { boolean, doublePrecision, index, json, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import type { Equipment } from '../../../common/records/equipment';
import type { Job } from '../../../common/records/job';
import type { ReadingSet } from '../../../common/records/readingSet';
import { members } from '../companies/tables';
import { isoTimestamp } from '../database/columns';
import { createRecordKeys, createRecordReference, recordColumns } from '../sync/recordColumns';

export const sites = pgTable(
  'sites',
  {
    ...recordColumns,
    name: text('name').notNull(),
    address: text('address').notNull(),
    lat: doublePrecision('lat'),
    lng: doublePrecision('lng'),
  },
  (table) => createRecordKeys(table),
);

export const equipment = pgTable(
  'equipment',
  {
    ...recordColumns,
    siteId: uuid('site_id').notNull(),
    name: text('name').notNull(),
    kind: text('kind').$type<Equipment['kind']>().notNull(),
    make: text('make').notNull(),
    model: text('model').notNull(),
    serial: text('serial').notNull(),
    refrigerantId: text('refrigerant_id').notNull(),
    metering: text('metering').$type<Equipment['metering']>().notNull(),
    efficiencyClass: text('efficiency_class').$type<Equipment['efficiencyClass']>(),
    coolingTargetSubcoolingK: doublePrecision('cooling_target_subcooling_k'),
    heatingTargetSubcoolingK: doublePrecision('heating_target_subcooling_k'),
  },
  (table) => [
    ...createRecordKeys(table),
    createRecordReference('equipment_site_fk', [table.siteId, table.companyId], sites),
    index().on(table.siteId),
  ],
);

export const jobs = pgTable(
  'jobs',
  {
    ...recordColumns,
    siteId: uuid('site_id').notNull(),
    equipmentId: uuid('equipment_id'),
    scheduledFor: isoTimestamp('scheduled_for').notNull(),
    assignee: uuid('assignee'),
    status: text('status').$type<Job['status']>().notNull(),
    description: text('description').notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    createRecordReference('jobs_site_fk', [table.siteId, table.companyId], sites),
    createRecordReference('jobs_equipment_fk', [table.equipmentId, table.companyId], equipment),
    createRecordReference('jobs_assignee_fk', [table.assignee, table.companyId], members),
    index().on(table.siteId),
  ],
);

/** The views `readings`, `grades` and `fault_ranks` expose the json columns as typed rows. */
export const readingSets = pgTable(
  'reading_sets',
  {
    ...recordColumns,
    siteId: uuid('site_id'),
    equipmentId: uuid('equipment_id'),
    systemType: text('system_type').$type<ReadingSet['systemType']>().notNull(),
    metering: text('metering').$type<ReadingSet['metering']>().notNull(),
    refrigerantId: text('refrigerant_id').notNull(),
    elevationM: doublePrecision('elevation_m').notNull(),
    targetSubcoolingK: doublePrecision('target_subcooling_k'),
    targetSuperheatK: doublePrecision('target_superheat_k'),
    efficiencyClass: text('efficiency_class').$type<ReadingSet['efficiencyClass']>(),
    isInverterOutsideTestMode: boolean('is_inverter_outside_test_mode').notNull(),
    label: text('label').notNull(),
    coilIndex: smallint('coil_index').notNull(),
    coilName: text('coil_name').notNull(),
    notes: text('notes').notNull(),
    chosenFault: text('chosen_fault').$type<ReadingSet['chosenFault']>(),
    chosenFaultText: text('chosen_fault_text').notNull(),
    isSteadyState: boolean('is_steady_state'),
    isHealthy: boolean('is_healthy').notNull(),
    unitBaseline: json('unit_baseline').$type<ReadingSet['unitBaseline']>(),
    checkAnswers: json('check_answers').$type<ReadingSet['checkAnswers']>().notNull(),
    vacuumTest: json('vacuum_test').$type<ReadingSet['vacuumTest']>(),
    readings: json('readings').$type<ReadingSet['readings']>().notNull(),
    evaluation: json('evaluation').$type<ReadingSet['evaluation']>().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    createRecordReference('reading_sets_site_fk', [table.siteId, table.companyId], sites),
    createRecordReference('reading_sets_equipment_fk', [table.equipmentId, table.companyId], equipment),
    index().on(table.siteId).where(isNotNull(table.siteId)),
  ],
);
