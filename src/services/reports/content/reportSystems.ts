import type { TFunction } from 'i18next';
import type { Equipment } from '../../../../common/records/equipment';
import type { ReadingSet } from '../../../../common/records/readingSet';
import { formatDateTime } from '../../i18n/formatDates';
import { joinParts } from '../../i18n/joinParts';
import type { ReportSources } from '../reportSources';
import { groupIntoSeries, isVacuumOnly, type ReadingSetSeries } from './readingSetSeries';

/** One coil or vacuum test of a report. */
export interface ReportSystem {
  title: string;
  description: string;
  series: ReadingSetSeries;
}

/** Returns the only label among `readingSets`, or an empty string if they have none or several. */
function getSharedLabel(readingSets: ReadingSet[]): string {
  const [label = '', ...otherLabels] = new Set(
    readingSets.map((readingSet) => readingSet.label).filter(Boolean),
  );
  return otherLabels.length === 0 ? label : '';
}

export function getReportSubject({ site, readingSets }: ReportSources): string {
  return site?.name ?? getSharedLabel(readingSets);
}

function describeSystem(t: TFunction, series: ReadingSetSeries, equipment: Equipment | undefined): string {
  const [firstSet] = series;
  const nameplate = joinParts([
    equipment && `${equipment.make} ${equipment.model}`.trim(),
    equipment?.serial && t('reportContent.serial', { serial: equipment.serial }),
    t('reportContent.refrigerant', { refrigerant: firstSet.refrigerantId }),
  ]);
  const lines = [
    !isVacuumOnly(firstSet) && t(`reportContent.procedures.${firstSet.systemType}`),
    series.some(({ vacuumTest }) => vacuumTest) && t('reportContent.procedures.vacuum'),
    !isVacuumOnly(firstSet) && nameplate,
  ];
  return lines.filter(Boolean).join('\n');
}

/** `subject` is the report's heading, which a title does not repeat. */
export function listReportSystems(t: TFunction, sources: ReportSources, subject: string): ReportSystem[] {
  const systems = groupIntoSeries(sources.readingSets, sources.composition.comparesSets).map((series) => {
    const [firstSet] = series;
    const equipment = sources.equipment.find(({ id }) => id === firstSet.equipmentId);
    const label = getSharedLabel(series);
    const name = joinParts([equipment?.name || (label !== subject && label), firstSet.coilName]);
    const title = joinParts([
      name || t(`reportContent.systemNames.${firstSet.systemType}`),
      isVacuumOnly(firstSet) && t('reportContent.vacuum.title'),
    ]);
    return { title, description: describeSystem(t, series, equipment), series };
  });

  return systems.map((system) => {
    const isAmbiguous = systems.some((other) => other !== system && other.title === system.title);
    const time = formatDateTime(system.series[0].createdAt);
    return isAmbiguous ? { ...system, title: joinParts([system.title, time]) } : system;
  });
}
