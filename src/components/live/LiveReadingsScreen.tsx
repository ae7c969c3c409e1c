import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '../../hooks/useAppNavigation';
import { useMeasurement } from '../../hooks/useMeasurement';
import { useProbeLinks } from '../../hooks/useProbeLinks';
import { useWakeLock } from '../../hooks/useWakeLock';
import { formatSetup } from '../../services/i18n/formatReadingSet';
import { BluetoothBanner } from '../probes/BluetoothBanner';
import { HazardNotice } from '../pt/HazardNotice';
import { LiveDryIceWarning } from '../pt/LiveDryIceWarning';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { LiveReadingsFooter } from './LiveReadingsFooter';
import { LiveReadout } from './LiveReadout';
import { SlotGrid } from './SlotGrid';

export function LiveReadingsScreen({ route }: RouteProps<'LiveReadings'>): ReactElement | null {
  const { coilIndex } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setup = useMeasurement((state) => state.draft?.setup);
  useProbeLinks();
  useWakeLock();

  if (!setup) {
    return null;
  }
  return (
    <Screen
      title={t('measure.live.title')}
      subtitle={formatSetup(t, setup)}
      headerActions={
        <IconButton
          icon="tune-variant"
          label={t('measure.setup.edit')}
          onPress={() => navigation.navigate('DraftSetup')}
        />
      }
      footer={<LiveReadingsFooter systemType={setup.systemType} coilIndex={coilIndex} />}
    >
      <BluetoothBanner />
      <LiveReadout setup={setup} coilIndex={coilIndex} />
      <HazardNotice setup={setup} />
      <LiveDryIceWarning setup={setup} coilIndex={coilIndex} />
      <SlotGrid setup={setup} coilIndex={coilIndex} />
    </Screen>
  );
}
