import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { selectCoilName } from '../../services/measurement/selectors';
import { CoilFields } from '../coils/CoilFields';
import { MoveProbesBanner } from '../coils/MoveProbesBanner';
import { HazardNotice } from '../pt/HazardNotice';
import { LiveDryIceWarning } from '../pt/LiveDryIceWarning';
import { LiveReadingsFooter } from './LiveReadingsFooter';
import { LiveReadout } from './LiveReadout';
import { MeasuringScreen } from './MeasuringScreen';
import { SlotGrid } from './SlotGrid';

export function LiveReadingsScreen({ route }: RouteProps<'LiveReadings'>): ReactElement {
  const { coilIndex } = route.params;
  const { t } = useTranslation();
  const coilName = useMeasurement((state) => selectCoilName(state, coilIndex));

  return (
    <MeasuringScreen
      title={coilName || t('measure.live.title')}
      footer={<LiveReadingsFooter coilIndex={coilIndex} />}
    >
      {(setup) => (
        <>
          <MoveProbesBanner coilIndex={coilIndex} />
          <LiveReadout setup={setup} coilIndex={coilIndex} />
          <HazardNotice setup={setup} />
          <LiveDryIceWarning setup={setup} coilIndex={coilIndex} />
          <SlotGrid setup={setup} coilIndex={coilIndex} />
          {coilName !== '' && <CoilFields coilIndex={coilIndex} coilName={coilName} />}
        </>
      )}
    </MeasuringScreen>
  );
}
