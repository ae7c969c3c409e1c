import type { TFunction } from 'i18next';
import type { Signals } from '../../../common/measurement/grade';
import type { Sample } from '../../../common/measurement/reading';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { UnitFormatter } from '../../../common/units/formatter';
import { findRefrigerant } from '../refrigerants/refrigerants';
import { joinParts } from './joinParts';

/** "R-410A · A1 · Cooling · TXV" */
export function formatSetup(t: TFunction, { refrigerantId, systemType, metering }: SystemSetup): string {
  return joinParts([
    refrigerantId,
    findRefrigerant(refrigerantId)?.safetyClass,
    t(`terms.shortSystemTypes.${systemType}`),
    t(`terms.shortMetering.${metering}`),
  ]);
}

/** The label, else the site's name; then the coil's name. Without any of them, the kind of measurement. */
export function formatReadingSetTitle(
  t: TFunction,
  { label, coilName, systemType, vacuumTest }: ReadingSet,
  siteName?: string,
): string {
  const kindName = vacuumTest ? t('vacuum.testTitle') : t(`terms.systemTypes.${systemType}`);
  return joinParts([label || siteName, coilName]) || kindName;
}

/** "Manual" or "Blue 549i · validated" */
export function formatProvenance(t: TFunction, { probe, validated, isStale }: Sample): string {
  if (!probe) {
    return t('terms.provenance.manual');
  }
  return joinParts([
    isStale && t('terms.provenance.stale'),
    probe.name,
    t(validated ? 'terms.provenance.validated' : 'terms.provenance.notValidated'),
  ]);
}

/** "Sea level" or "5249 ft" */
export function formatElevation(t: TFunction, formatter: UnitFormatter, elevationM: number): string {
  return elevationM === 0
    ? t('measure.elevation.seaLevel')
    : formatter.formatQuantity(elevationM, 'elevation');
}

/** "Superheat 12.0 °F · Subcooling 9.5 °F", with the signals that have a value. */
export function formatSignalSummary(t: TFunction, formatter: UnitFormatter, signals: Signals): string {
  const formatSignal = (label: string, valueK: number | null): string | null =>
    valueK === null ? null : `${label}\u00a0${formatter.formatQuantity(valueK, 'temperature_difference')}`;
  return joinParts([
    formatSignal(t('terms.superheat'), signals.superheatK),
    formatSignal(t('terms.subcooling'), signals.subcoolingK),
  ]);
}
