import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { FIRST_COIL_INDEX } from '../../services/measurement/measurementDraft';
import { AIR_SLOTS } from '../../services/measurement/slotAddress';
import { MeasuringScreen } from '../live/MeasuringScreen';
import { SlotGrid } from '../live/SlotGrid';
import { HazardNotice } from '../pt/HazardNotice';
import { Section } from '../ui/Section';
import { CoilGrid } from './CoilGrid';
import { MultiCoilFooter } from './MultiCoilFooter';

export function MultiCoilScreen(): ReactElement {
  const { t } = useTranslation();
  // An air reading marks this coil as unsaved, so it must be one that has not been removed.
  const firstCoilIndex = useMeasurement(({ draft }) => draft?.coils[0]?.coilIndex ?? FIRST_COIL_INDEX);

  return (
    <MeasuringScreen title={t('coils.title')} footer={<MultiCoilFooter />}>
      {(setup) => (
        <>
          <HazardNotice setup={setup} />
          <CoilGrid setup={setup} />
          <Section title={t('coils.sharedAir')}>
            <SlotGrid setup={setup} coilIndex={firstCoilIndex} visibleSlots={AIR_SLOTS} />
          </Section>
        </>
      )}
    </MeasuringScreen>
  );
}
