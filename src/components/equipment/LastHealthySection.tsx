import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useLastHealthySet } from '../../hooks/equipment/useLastHealthySet';
import { compareReadingSets, type ComparedField } from '../../services/history/compareReadingSets';
import { formatDate } from '../../services/i18n/formatDates';
import { ComparisonTable } from '../history/ComparisonTable';
import { Section } from '../ui/Section';

/** Outdoor air is included because it explains much of a change in the pressures. */
const COMPARED_FIELDS: ComparedField[] = [
  'superheat',
  'subcooling',
  'suction_pressure',
  'liquid_pressure',
  'outdoor_dry_bulb',
];

/** The values of the unit's last healthy set beside those of `readingSet`. */
export function LastHealthySection({ readingSet }: { readingSet: ReadingSet }): ReactElement | null {
  const { t } = useTranslation();
  const { data: healthySet } = useLastHealthySet(readingSet);

  if (!healthySet) {
    return null;
  }
  const { rows } = compareReadingSets(healthySet, readingSet);
  return (
    <Section title={t('equipment.healthy.comparison', { date: formatDate(healthySet.createdAt) })}>
      <ComparisonTable
        rows={rows.filter(({ field }) => COMPARED_FIELDS.includes(field))}
        columnLabels={{ before: t('equipment.healthy.before'), after: t('equipment.healthy.after') }}
      />
    </Section>
  );
}
