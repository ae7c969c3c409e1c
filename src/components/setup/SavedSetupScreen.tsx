import { dequal } from 'dequal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { useUpdateSavedSetup } from '../../hooks/equipment/useUpdateSavedSetup';
import { useFormSave } from '../../hooks/forms/useFormSave';
import { applySetupChanges } from '../../services/measurement/applySetupChanges';
import { measurementSetupSchema, type MeasurementSetup } from '../../services/measurement/measurementDraft';
import { RecordLoader } from '../records/RecordLoader';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { OptionalSetupFields } from './OptionalSetupFields';
import { SystemFields } from './SystemFields';

/** Corrects the setup of a saved reading set and grades it again. */
export function SavedSetupScreen({ route }: RouteProps<'SavedSetup'>): ReactElement {
  const { t } = useTranslation();

  return (
    <RecordLoader entity="reading_set" id={route.params.readingSetId} title={t('measure.setup.title')}>
      {(readingSet) => <SavedSetupForm readingSet={readingSet} />}
    </RecordLoader>
  );
}

function SavedSetupForm({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const savedSetup = measurementSetupSchema.parse(readingSet);
  const [setup, setSetup] = useState(savedSetup);
  const update = useUpdateSavedSetup(readingSet.id);
  const save = useFormSave({
    isDirty: !dequal(setup, savedSetup),
    save: (values: MeasurementSetup) => update.mutateAsync(values),
  });

  function changeSetup(changes: Partial<MeasurementSetup>): void {
    setSetup((currentSetup) => applySetupChanges(currentSetup, changes));
  }

  return (
    <Screen
      title={t('measure.setup.title')}
      footer={
        <SaveFooter
          label={t('history.detail.saveSetup')}
          hasFailed={save.isError}
          onPress={() => save.mutate(setup)}
        />
      }
    >
      <SystemFields setup={setup} onChange={changeSetup} />
      <OptionalSetupFields setup={setup} onChange={changeSetup} />
    </Screen>
  );
}
