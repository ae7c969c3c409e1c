import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useWakeLock } from '../../hooks/device/useWakeLock';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { useProbeLinks } from '../../hooks/probes/useProbeLinks';
import { formatSetup } from '../../services/i18n/formatReadingSet';
import type { MeasurementSetup } from '../../services/measurement/measurementDraft';
import { BluetoothBanner } from '../probes/BluetoothBanner';
import { ShareButton } from '../sharing/ShareButton';
import { SharingStatus } from '../sharing/SharingStatus';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { AttachmentLine } from '../work/AttachmentLine';

interface MeasuringScreenProps {
  title: string;
  footer: ReactNode;
  children: (setup: MeasurementSetup) => ReactNode;
}

/** The frame of a screen that shows the draft's values. It keeps the probes linked and the display on. */
export function MeasuringScreen({ title, footer, children }: MeasuringScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setup = useMeasurement((state) => state.draft?.setup);
  const isVacuum = useMeasurement((state) => state.draft?.kind === 'vacuum');
  useProbeLinks();
  useWakeLock();

  if (!setup) {
    return null;
  }
  return (
    <Screen
      title={title}
      subtitle={isVacuum ? setup.refrigerantId : formatSetup(t, setup)}
      headerActions={
        <>
          <IconButton
            icon="tune-variant"
            label={t('measure.setup.edit')}
            onPress={() => navigation.navigate('DraftSetup')}
          />
          <ShareButton />
        </>
      }
      footer={
        <>
          <SharingStatus />
          {footer}
        </>
      }
    >
      <BluetoothBanner />
      <AttachmentLine siteId={setup.siteId} equipmentId={setup.equipmentId} />
      {children(setup)}
    </Screen>
  );
}
