import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_REPORT_SET_COUNT } from '../../../common/reports/composition';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useReportForm } from '../../hooks/reports/useReportDraft';
import { useReportSelection } from '../../hooks/reports/useReportSelection';
import type { ReportDraft } from '../../services/reports/reportDrafts';
import { Banner } from '../ui/Banner';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { ComparisonField } from './ComparisonField';
import { DeliveryFields } from './DeliveryFields';
import { MessageFields } from './MessageFields';
import { PhotosField } from './PhotosField';
import { ReadingSetsField } from './ReadingSetsField';

interface ReportFormProps {
  draftId: string;
  siteId: string | undefined;
  defaultValues: ReportDraft;
  /** Shown above the fields. */
  children: ReactNode;
}

export function ReportForm({ draftId, siteId, defaultValues, children }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, hasSaveFailed } = useReportForm(draftId, defaultValues);
  const { control, handleSubmit } = form;
  // react-hook-form tracks a formState property only once a render has read it.
  const { isSubmitted } = form.formState;
  const { data: selection, refetch } = useReportSelection(
    useWatch({ control, name: 'composition.readingSetIds' }),
  );
  // An empty selection is how the form starts, so it is an error only after a submission.
  const selectionError = selection?.error === 'empty' && !isSubmitted ? undefined : selection?.error;
  const openPreview = handleSubmit(async (draft) => {
    // `selection` can still be loading when the button is pressed.
    const { data: currentSelection } = await refetch();
    if (!currentSelection?.error) {
      navigation.navigate('ReportPreview', { draftId, draft });
    }
  });

  return (
    <Screen
      title={t('reports.composer.title')}
      footer={
        <>
          {selectionError && (
            <Banner
              tone="danger"
              message={t(`reports.composer.selectionErrors.${selectionError}`, {
                maxCount: MAX_REPORT_SET_COUNT,
              })}
            />
          )}
          <SaveFooter
            label={t('reports.composer.preview')}
            hasFailed={hasSaveFailed}
            onPress={() => void openPreview()}
          />
        </>
      }
    >
      {children}
      <DeliveryFields control={control} />
      <ReadingSetsField control={control} siteId={siteId} />
      {selection && <ComparisonField control={control} readingSets={selection.readingSets} />}
      {selection && <PhotosField control={control} photos={selection.selectablePhotos} />}
      <MessageFields control={control} />
    </Screen>
  );
}
