import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { createDraftForSets } from '../../services/reports/reportDrafts';
import { IconButton } from '../ui/IconButton';

/** A header action that starts a report from one reading set. */
export function CreateReportButton({ readingSetId }: { readingSetId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <IconButton
      icon="file-document-outline"
      label={t('reports.createForSet')}
      onPress={() =>
        navigation.navigate('ReportComposer', {
          draftId: readingSetId,
          initialDraft: createDraftForSets([readingSetId]),
        })
      }
    />
  );
}
