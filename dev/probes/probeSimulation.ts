import { createFakeBluetoothTransport, type FakeBluetoothTransport } from './fakeBluetoothTransport';
import {
  createFakeFieldpieceClamp,
  createFakeFieldpieceManifold,
  createFakeFieldpiecePsychrometer,
  createFakeRuuviTag,
} from './fakeBroadcastProbes';
import { createFakeElitech } from './fakeElitech';
import { createFakeEvacuation, type FakeEvacuation } from './fakeEvacuation';
import {
  createFakeFluke,
  createFakeSensorPush,
  createFakeThermaQ,
  createFakeTransducer,
} from './fakeGattProbes';
import type { FakeProbe } from './fakeProbe';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { createFakeTesto } from './fakeTesto';

export interface ProbeSimulation {
  transport: FakeBluetoothTransport;
  system: FakeSystem;
  evacuation: FakeEvacuation;
}

function appendLocation(location: string, probe: FakeProbe): FakeProbe {
  return { ...probe, label: `${probe.label}, ${location}` };
}

/** Every supported model on one system. One probe for each slot starts switched on; the spares start off. */
export function createProbeSimulation(): ProbeSimulation {
  const system = createFakeSystem();
  const evacuation = createFakeEvacuation();
  const { sensors } = system;

  const mainProbes = [
    appendLocation('suction', createFakeTesto('549i', sensors.suction_pressure)),
    appendLocation('liquid', createFakeTesto('549i', sensors.liquid_pressure, { serial: '49292207' })),
    appendLocation('suction line', createFakeTesto('115i', sensors.suction_line, { serial: '49498670' })),
    appendLocation('liquid line', createFakeFieldpieceClamp('red', sensors.liquid_line)),
    appendLocation('return', createFakeFieldpiecePsychrometer(sensors.return_dry_bulb, sensors.return_rh)),
    appendLocation('supply', createFakeTesto('405i', sensors.supply_dry_bulb, { serial: '48913054' })),
    appendLocation(
      'outdoors',
      createFakeRuuviTag(sensors.outdoor_dry_bulb, () => 38),
    ),
    createFakeElitech(evacuation.readMicrons),
  ];
  const spareProbes = [
    createFakeFieldpieceManifold(sensors),
    appendLocation('suction', createFakeTransducer(sensors.suction_pressure)),
    appendLocation('both lines', createFakeThermaQ(sensors.suction_line, sensors.liquid_line)),
    appendLocation('liquid line', createFakeFluke(sensors.liquid_line)),
    appendLocation('return', createFakeSensorPush(sensors.return_dry_bulb, sensors.return_rh)),
  ];

  const transport = createFakeBluetoothTransport([...mainProbes, ...spareProbes]);
  spareProbes.forEach((probe) => transport.setProbePower(probe, false));
  return { transport, system, evacuation };
}
