interface FirmwareIdentity {
  brand: string;
  model?: string;
  firmware?: string | null;
}

/** Only pairs that appear in a published capture which the driver decodes. docs/probes.md names the captures. */
const ALLOW_LIST: readonly Required<FirmwareIdentity>[] = [
  { brand: 'Testo', model: 'T549i', firmware: '001.101.0001' },
  { brand: 'Testo', model: 'T115i', firmware: '001.101.0001' },
  { brand: 'ThermoWorks', model: '292-921', firmware: '1.05' },
  { brand: 'Fluke', model: 'FLUKE 289', firmware: '01.00.01' },
];

export function isValidated({ brand, model, firmware }: FirmwareIdentity): boolean {
  return ALLOW_LIST.some(
    (entry) => entry.brand === brand && entry.model === model && entry.firmware === firmware,
  );
}
