import type { Advertisement } from '../../device/bluetoothTransport';
import { elitechDriver } from './elitech';
import { fieldpieceDriver } from './fieldpiece';
import { flukeDriver } from './fluke';
import type { ProbeDescription, ProbeDriver } from './probeDriver';
import { ruuviDriver } from './ruuvi';
import { sensorPushDriver } from './sensorPush';
import { testoDriver } from './testo';
import { thermoWorksDriver } from './thermoWorks';
import { transducersDirectDriver } from './transducersDirect';

const PROBE_DRIVERS: readonly ProbeDriver[] = [
  testoDriver,
  fieldpieceDriver,
  transducersDirectDriver,
  thermoWorksDriver,
  flukeDriver,
  sensorPushDriver,
  ruuviDriver,
  // Last, because its two-byte signature can also occur in another brand's manufacturer data.
  elitechDriver,
];

/** An advertisement that a driver has recognized. */
export interface ProbeDetection {
  probeId: string;
  driver: ProbeDriver;
  description: ProbeDescription;
  advertisement: Advertisement;
}

export function detectProbe(advertisement: Advertisement): ProbeDetection | undefined {
  for (const driver of PROBE_DRIVERS) {
    const description = driver.identifyProbe(advertisement);
    if (description) {
      // A serial is preferred because the operating system can change a device id.
      const probeId = `${driver.brand}:${description.productName}:${description.serial ?? advertisement.deviceId}`;
      return { probeId, driver, description, advertisement };
    }
  }
  return undefined;
}
