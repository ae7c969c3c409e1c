import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { canCompareSets, shouldCompareSets } from '../../services/reports/content/readingSetSeries';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';
import type { ReportFieldProps } from './reportFieldProps';

/** Shown only while two of `readingSets` can be measurements of the same coil. */
export function ComparisonField({
  control,
  readingSets,
}: ReportFieldProps & { readingSets: ReadingSet[] }): ReactElement | null {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'composition.comparesSets' });

  return canCompareSets(readingSets) ? (
    <ListGroup>
      <SwitchRow
        title={t('reports.composer.compare')}
        description={t('reports.composer.compareHint')}
        isOn={field.value ?? shouldCompareSets(readingSets)}
        onChange={field.onChange}
      />
    </ListGroup>
  ) : null;
}
