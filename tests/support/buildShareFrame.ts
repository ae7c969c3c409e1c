import type { SharedSample, ShareFrame } from '../../common/sharing/frame';

/** A frame of one coil whose only value is a typed suction pressure. */
export function buildShareFrame(sampleOverrides: Partial<SharedSample> = {}): ShareFrame {
  const sample: SharedSample = {
    valueSI: 800,
    validated: false,
    status: 'manual',
    ageMinutes: 0,
    trend: [],
    ...sampleOverrides,
  };
  return {
    setup: { refrigerantId: 'R-410A', systemType: 'comfort_cooling', metering: 'txv' },
    coils: [{ coilIndex: 1, signals: null, slots: [{ slot: 'suction_pressure', sample }] }],
    airSlots: [],
  };
}
