import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SystemType } from '../../../common/measurement/systemSetup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMeasurement } from '../../hooks/useMeasurement';
import { useSaveDraft } from '../../hooks/useSaveDraft';
import { selectHasSamples } from '../../services/measurement/selectors';
import { ProbesButton } from '../probes/ProbesButton';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';

interface LiveReadingsFooterProps {
  systemType: SystemType;
  coilIndex: number;
}

export function LiveReadingsFooter({ systemType, coilIndex }: LiveReadingsFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasSamples = useMeasurement((state) => selectHasSamples(state, coilIndex));
  const save = useSaveDraft(
    ([readingSet]) => readingSet && navigation.navigate('Result', { readingSetId: readingSet.id }),
  );

  return (
    <>
      {save.isError && <SaveErrorBanner />}
      <Row align="stretch">
        <ProbesButton coilIndex={coilIndex} flex={2} />
        <Button
          flex={3}
          label={t(systemType === 'refrigeration' ? 'common.save' : 'measure.live.grade')}
          isDisabled={!hasSamples}
          onPress={() => save.mutate([coilIndex])}
        />
      </Row>
    </>
  );
}
