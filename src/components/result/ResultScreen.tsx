import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { useCanEditReadingSet } from '../../hooks/history/useCanEditReadingSet';
import { formatTimeOnDay } from '../../services/i18n/formatDates';
import { joinParts } from '../../services/i18n/joinParts';
import { LastHealthySection } from '../equipment/LastHealthySection';
import { NotesSection } from '../history/NotesSection';
import { PhotosSection } from '../photos/PhotosSection';
import { RecordLoader } from '../records/RecordLoader';
import { CreateReportButton } from '../reports/CreateReportButton';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { VacuumTestCard } from '../vacuum/VacuumTestCard';
import { AttachmentSection } from '../work/AttachmentSection';
import { ChosenFaultBanner } from './ChosenFaultBanner';
import { DerivedValuesSection } from './DerivedValuesSection';
import { DiagnosisSection } from './DiagnosisSection';
import { ResultFooter } from './ResultFooter';
import { TargetPrompt } from './TargetPrompt';
import { VerdictCard } from './VerdictCard';
import { WarningBanners } from './WarningBanners';

export function ResultScreen({ route }: RouteProps<'Result'>): ReactElement {
  const { t } = useTranslation();

  return (
    <RecordLoader entity="reading_set" id={route.params.readingSetId} title={t('terms.result')}>
      {(readingSet) => <Result readingSet={readingSet} />}
    </RecordLoader>
  );
}

function Result({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEditReadingSet(readingSet);
  const savedAt = t('result.savedAt', {
    time: formatTimeOnDay(readingSet.createdAt, new Date().toISOString()),
  });

  return (
    <Screen
      title={t('terms.result')}
      subtitle={joinParts([readingSet.coilName, readingSet.refrigerantId, savedAt])}
      headerActions={
        <>
          <IconButton
            icon="format-list-bulleted"
            label={t('result.openReadings')}
            onPress={() =>
              navigation.navigate('ReadingSetDetail', { readingSetId: readingSet.id }, { pop: true })
            }
          />
          <CreateReportButton readingSetId={readingSet.id} />
        </>
      }
      footer={canEdit && <ResultFooter readingSet={readingSet} />}
    >
      {readingSet.vacuumTest ? (
        <VacuumTestCard vacuumTest={readingSet.vacuumTest} />
      ) : (
        <>
          <VerdictCard readingSet={readingSet} />
          <TargetPrompt readingSet={readingSet} />
          <WarningBanners readingSet={readingSet} />
          <ChosenFaultBanner readingSet={readingSet} />
          <DiagnosisSection readingSet={readingSet} />
          <PhotosSection parent={{ setId: readingSet.id }} />
          <LastHealthySection readingSet={readingSet} />
          <AttachmentSection readingSet={readingSet} />
          <DerivedValuesSection signals={readingSet.evaluation.signals} />
        </>
      )}
      {readingSet.notes ? <NotesSection readingSet={readingSet} /> : null}
    </Screen>
  );
}
