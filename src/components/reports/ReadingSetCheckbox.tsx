import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useRecord } from '../../hooks/records/useRecord';
import { formatDateTime } from '../../services/i18n/formatDates';
import { formatChosenFault } from '../../services/i18n/formatDiagnosis';
import { formatReadingSetTitle, formatSignalSummary } from '../../services/i18n/formatReadingSet';
import { joinParts } from '../../services/i18n/joinParts';
import { SelectableRow } from '../ui/SelectableRow';
import { StatusLine } from '../ui/StatusLine';

export interface SetSelectionProps {
  selectedIds: string[];
  onToggle: (readingSetId: string) => void;
}

export function ReadingSetCheckbox({
  readingSet,
  selectedIds,
  onToggle,
}: SetSelectionProps & { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const { data: site } = useRecord('site', readingSet.siteId, { includeDeleted: true });
  const { data: equipment } = useRecord('equipment', readingSet.equipmentId, { includeDeleted: true });
  const signalSummary = formatSignalSummary(t, useUnitFormatter(), readingSet.evaluation.signals);
  const chosenFaultName = formatChosenFault(t, readingSet);

  return (
    <SelectableRow
      role="checkbox"
      title={joinParts([formatReadingSetTitle(t, readingSet, site?.name), equipment?.name])}
      description={joinParts([
        formatDateTime(readingSet.createdAt),
        readingSet.vacuumTest && t('reportContent.vacuum.title'),
      ])}
      isSelected={selectedIds.includes(readingSet.id)}
      onPress={() => onToggle(readingSet.id)}
    >
      {signalSummary ? <StatusLine text={signalSummary} /> : null}
      {chosenFaultName ? (
        <StatusLine icon="account-check-outline" color="primary" text={chosenFaultName} />
      ) : null}
    </SelectableRow>
  );
}
