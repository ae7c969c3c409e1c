import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { useCanEditReadingSet } from '../../hooks/history/useCanEditReadingSet';
import { formatReadingSetTitle, formatSetup } from '../../services/i18n/formatReadingSet';
import { CopyToCompanySection } from '../account/CopyToCompanySection';
import { PhotosSection } from '../photos/PhotosSection';
import { DeleteButton } from '../records/DeleteButton';
import { RecordLoader } from '../records/RecordLoader';
import { CreateReportButton } from '../reports/CreateReportButton';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { AttachmentSection } from '../work/AttachmentSection';
import { CorrectSetupRow } from './CorrectSetupRow';
import { NotesSection } from './NotesSection';
import { ReadingsSection } from './ReadingsSection';
import { RecordSection } from './RecordSection';
import { ResultSummaryCard } from './ResultSummaryCard';

export function ReadingSetDetailScreen({ route }: RouteProps<'ReadingSetDetail'>): ReactElement {
  const { t } = useTranslation();

  return (
    <RecordLoader entity="reading_set" id={route.params.readingSetId} title={t('history.detail.title')}>
      {(readingSet) => <ReadingSetDetail readingSet={readingSet} />}
    </RecordLoader>
  );
}

function ReadingSetDetail({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { records } = useAccount();
  const canEdit = useCanEditReadingSet(readingSet);
  const isVacuumTest = readingSet.vacuumTest !== null;

  return (
    <Screen
      title={formatReadingSetTitle(t, readingSet)}
      subtitle={isVacuumTest ? readingSet.refrigerantId : formatSetup(t, readingSet)}
      headerActions={<CreateReportButton readingSetId={readingSet.id} />}
    >
      <ResultSummaryCard readingSet={readingSet} />
      <CopyToCompanySection readingSet={readingSet} />
      {canEdit && !isVacuumTest && <CorrectSetupRow readingSetId={readingSet.id} />}
      <ReadingsSection readingSet={readingSet} />
      <NotesSection readingSet={readingSet} />
      <PhotosSection parent={{ setId: readingSet.id }} />
      <AttachmentSection readingSet={readingSet} />
      <RecordSection readingSet={readingSet} />
      {!isVacuumTest && (
        <Button
          variant="secondary"
          icon="compare-horizontal"
          label={t('history.compare.action')}
          onPress={() => navigation.navigate('Compare', { readingSetId: readingSet.id })}
        />
      )}
      {canEdit && (
        <DeleteButton
          label={t('history.detail.delete')}
          confirmationTitle={t('history.detail.deleteTitle')}
          confirmationMessage={t('history.detail.deleteMessage')}
          deleteRecord={() => records.remove('reading_set', readingSet.id)}
        />
      )}
    </Screen>
  );
}
