import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MeasuringScreen } from '../live/MeasuringScreen';
import { EvacuationSettings } from './EvacuationSettings';
import { EvacuationStatus } from './EvacuationStatus';
import { VacuumFooter } from './VacuumFooter';
import { VacuumInput } from './VacuumInput';
import { VacuumReadout } from './VacuumReadout';

export function VacuumScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <MeasuringScreen title={t('vacuum.title')} footer={<VacuumFooter />}>
      {(setup) => (
        <>
          <VacuumReadout />
          <VacuumInput setup={setup} />
          <EvacuationStatus />
          <EvacuationSettings />
        </>
      )}
    </MeasuringScreen>
  );
}
