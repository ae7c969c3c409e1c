import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
// React Native's own ScrollView loses its gesture to the bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { SPACING } from '../../../common/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { useProbes } from '../../hooks/probes/useProbes';
import { selectAssignedChannelId, selectSample } from '../../services/measurement/selectors';
import type { SlotAddress } from '../../services/measurement/slotAddress';
import { listCompatibleChannels, type ProbeChannel } from '../../services/probes/probeStore';
import { Chip } from '../ui/Chip';
import { ProbeChip } from './ProbeChip';

interface ProbeChipsProps extends SlotAddress {
  /** Called after any chip is pressed. It should close the keypad without applying a half-typed value. */
  onDone: () => void;
}

/** For a keypad sheet: the live probes that can feed the slot, and a link to the Probes screen. */
export function ProbeChips({ onDone, ...address }: ProbeChipsProps): ReactElement {
  const { t } = useTranslation();
  const { probeFeed } = useServices();
  const navigation = useAppNavigation();
  const probes = useProbes((state) => state.probes);
  const assignedChannelId = useMeasurement((state) => selectAssignedChannelId(state, address));
  const hasFreshSample = useMeasurement((state) => selectSample(state, address)?.isStale === false);
  const channels = listCompatibleChannels(probes, address.slot);
  const isAssigned = ({ channelId }: ProbeChannel): boolean => channelId === assignedChannelId;

  function selectChannel(channel: ProbeChannel): void {
    if (!isAssigned(channel)) {
      probeFeed.assignChannel(address, channel.channelId);
    }
    onDone();
  }

  function holdValue(): void {
    probeFeed.holdValues([address]);
    onDone();
  }

  function findProbes(): void {
    onDone();
    navigation.navigate('Probes', { coilIndex: address.coilIndex });
  }

  function renderChip(channel: ProbeChannel): ReactElement {
    return (
      <ProbeChip
        key={channel.channelId}
        probeChannel={channel}
        isSelected={isAssigned(channel)}
        onPress={() => selectChannel(channel)}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {channels.filter(isAssigned).map(renderChip)}
      {assignedChannelId !== undefined && hasFreshSample && (
        <Chip icon="pause" label={t('probes.holdValue')} onPress={holdValue} />
      )}
      {channels.filter((channel) => !isAssigned(channel)).map(renderChip)}
      <Chip label={t('probes.find')} onPress={findProbes} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the sheet.
  scrollView: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
