import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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

  return (
    <MeasuringScreen title={t('coils.title')} footer={<MultiCoilFooter />}>
      {(setup) => (
        <>
          <HazardNotice setup={setup} />
          <CoilGrid setup={setup} />
          <Section title={t('coils.sharedAir')}>
            <SlotGrid setup={setup} coilIndex={FIRST_COIL_INDEX} visibleSlots={AIR_SLOTS} />
          </Section>
        </>
      )}
    </MeasuringScreen>
  );
}
