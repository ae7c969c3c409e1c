import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { useSaveCoil } from '../../hooks/measurement/useSaveDraft';
import { selectHasSamples } from '../../services/measurement/selectors';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';

export function LiveReadingsFooter({ coilIndex }: { coilIndex: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const systemType = useMeasurement((state) => state.draft?.setup.systemType);
  const hasSamples = useMeasurement((state) => selectHasSamples(state, coilIndex));
  const { saveCoil, hasFailed } = useSaveCoil(coilIndex);

  return (
    <>
      {hasFailed && <SaveErrorBanner />}
      <Row align="stretch">
        <Button
          flex={2}
          variant="secondary"
          icon="bluetooth"
          label={t('probes.title')}
          onPress={() => navigation.navigate('Probes', { coilIndex })}
        />
        <Button
          flex={3}
          label={t(systemType === 'refrigeration' ? 'common.save' : 'measure.live.grade')}
          isDisabled={!hasSamples}
          onPress={saveCoil}
        />
      </Row>
    </>
  );
}
