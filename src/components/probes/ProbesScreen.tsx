import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { useWakeLock } from '../../hooks/device/useWakeLock';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { useProbeLinks } from '../../hooks/probes/useProbeLinks';
import { useProbes } from '../../hooks/probes/useProbes';
import { useSlotSuggestions } from '../../hooks/probes/useSlotSuggestions';
import { joinParts } from '../../services/i18n/joinParts';
import { selectCoilName } from '../../services/measurement/selectors';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { BluetoothBanner } from './BluetoothBanner';
import { ProbeCard } from './ProbeCard';
import { SuggestionsButton } from './SuggestionsButton';

export function ProbesScreen({ route }: RouteProps<'Probes'>): ReactElement {
  const { coilIndex } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const probes = useProbes((state) => Object.values(state.probes));
  const isScanning = useProbes((state) => state.bluetoothStatus === 'ready');
  const coilName = useMeasurement((state) => selectCoilName(state, coilIndex));
  const suggestions = useSlotSuggestions(coilIndex);
  useProbeLinks('nearby');
  useWakeLock();

  return (
    <Screen
      title={t('probes.title')}
      subtitle={joinParts([coilName, isScanning && t('probes.searching')])}
      isScrollable={false}
      footer={<SuggestionsButton coilIndex={coilIndex} suggestions={suggestions} />}
    >
      <BluetoothBanner onTypeValues={() => navigation.goBack()} />
      {isScanning && probes.length === 0 ? (
        <EmptyState
          icon="bluetooth-audio"
          title={t('probes.empty.title')}
          message={t('probes.empty.message')}
        />
      ) : (
        <CardList
          data={probes}
          keyExtractor={(probe) => probe.id}
          renderItem={({ item }) => (
            <ProbeCard probe={item} coilIndex={coilIndex} suggestions={suggestions} />
          )}
        />
      )}
    </Screen>
  );
}
