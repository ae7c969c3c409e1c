import { buildEquipment, buildSite } from '../../../tests/support/buildCompanyRecords';
import { equipmentFormSchema } from './equipmentForm';

it.each([
  ['heat_pump', 'txv', [5, 8]],
  ['air_conditioner', 'txv', [5, null]],
  ['heat_pump', 'fixed_orifice', [null, null]],
  ['refrigeration', 'txv', [null, null]],
])('saves only the targets that apply to a %s with a %s', (kind, metering, expectedTargetsK) => {
  const values = buildEquipment({
    siteId: buildSite().id,
    kind,
    metering,
    coolingTargetSubcoolingK: 5,
    heatingTargetSubcoolingK: 8,
  });

  const { coolingTargetSubcoolingK, heatingTargetSubcoolingK } = equipmentFormSchema.parse(values);

  expect([coolingTargetSubcoolingK, heatingTargetSubcoolingK]).toEqual(expectedTargetsK);
});
