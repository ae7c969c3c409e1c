import { buildEquipment } from '../../../tests/support/buildCompanyRecords';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import {
  createEquipmentSetup,
  detachEquipment,
  findOnlyOperatingState,
  findSetupCorrection,
} from './equipmentSetup';

const heatPump = buildEquipment({
  kind: 'heat_pump',
  coolingTargetSubcoolingK: 5,
  heatingTargetSubcoolingK: 8,
});

it.each([
  ['heat_pump_cooling', 5],
  ['heat_pump_heating', 8],
])('takes the target of %s', (systemType, expectedTargetK) => {
  expect(createEquipmentSetup(heatPump, { systemType }).targetSubcoolingK).toBe(expectedTargetK);
});

it.each(['heat_pump', 'mini_split'])('does not guess the mode of a %s', (kind) => {
  expect(findOnlyOperatingState(buildEquipment({ kind }))).toBeUndefined();
});

it("clears a detached unit's target", () => {
  expect(detachEquipment({ equipmentId: heatPump.id })).toMatchObject({
    equipmentId: null,
    targetSubcoolingK: null,
  });
});

it("offers the unit's refrigerant for a set that was graded with another", () => {
  expect(findSetupCorrection(buildReadingSet({ refrigerantId: 'R-32' }), heatPump).refrigerantId).toBe(
    'R-410A',
  );
});

it("offers the unit's target in place of an assumed one", () => {
  expect(findSetupCorrection(buildReadingSet({ targetSubcoolingK: null }), heatPump).targetSubcoolingK).toBe(
    5,
  );
});

it('offers no correction for a target that the technician typed', () => {
  expect(findSetupCorrection(buildReadingSet({ targetSubcoolingK: 7 }), heatPump)).toBeUndefined();
});
