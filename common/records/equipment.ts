import { z } from 'zod';
import {
  efficiencyClassSchema,
  meteringSchema,
  refrigerantIdSchema,
  targetKSchema,
} from '../measurement/systemSetup';
import { createTextSchema, MAX_NAME_LENGTH } from '../text';
import { idSchema, recordFieldsSchema } from './recordFields';

export const equipmentKindSchema = z.enum([
  'air_conditioner',
  'heat_pump',
  'rooftop_unit',
  'mini_split',
  'refrigeration',
]);
export type EquipmentKind = z.infer<typeof equipmentKindSchema>;

export const equipmentSchema = recordFieldsSchema.extend({
  siteId: idSchema,
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  kind: equipmentKindSchema,
  make: createTextSchema(MAX_NAME_LENGTH),
  model: createTextSchema(MAX_NAME_LENGTH),
  serial: createTextSchema(MAX_NAME_LENGTH),
  refrigerantId: refrigerantIdSchema,
  metering: meteringSchema,
  efficiencyClass: efficiencyClassSchema.nullable(),
  coolingTargetSubcoolingK: targetKSchema.nullable(),
  heatingTargetSubcoolingK: targetKSchema.nullable(),
});
export type Equipment = z.infer<typeof equipmentSchema>;
