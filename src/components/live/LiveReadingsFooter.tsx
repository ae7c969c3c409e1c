import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasurement } from '../../hooks/useMeasurement';
import { useSaveCoil } from '../../hooks/useSaveDraft';
import { selectHasSamples } from '../../services/measurement/selectors';
import { ProbesButton } from '../probes/ProbesButton';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';

export function LiveReadingsFooter({ coilIndex }: { coilIndex: number }): ReactElement {
  const { t } = useTranslation();
  const systemType = useMeasurement((state) => state.draft?.setup.systemType);
  const hasSamples = useMeasurement((state) => selectHasSamples(state, coilIndex));
  const { saveCoil, hasFailed } = useSaveCoil(coilIndex);

  return (
    <>
      {hasFailed && <SaveErrorBanner />}
      <Row align="stretch">
        <ProbesButton coilIndex={coilIndex} flex={2} />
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
