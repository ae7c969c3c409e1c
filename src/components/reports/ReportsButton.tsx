import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrew } from '../../hooks/account/useCrew';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { BLANK_DRAFT_ID } from '../../services/reports/reportDrafts';
import { IconButton } from '../ui/IconButton';

/** A header action. The signed-out account has no sent reports, so it opens the composer directly. */
export function ReportsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const crew = useCrew();

  return (
    <IconButton
      icon="file-document-outline"
      label={t(crew ? 'reports.title' : 'reports.create')}
      onPress={() =>
        crew
          ? navigation.navigate('Reports', {})
          : navigation.navigate('ReportComposer', { draftId: BLANK_DRAFT_ID })
      }
    />
  );
}
