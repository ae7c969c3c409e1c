import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SLOT_COLORS } from '../../../common/measurement/slotColors';
import type { Slot } from '../../../common/measurement/slots';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { useChannelAssignment } from '../../hooks/probes/useChannelAssignment';
import { useProbes } from '../../hooks/probes/useProbes';
import { formatChannelName } from '../../services/i18n/formatProbe';
import { joinParts } from '../../services/i18n/joinParts';
import { CHANNEL_QUANTITIES, COMPATIBLE_SLOTS } from '../../services/probes/channels';
import { getLiveValueSI, type ProbeChannel } from '../../services/probes/probeStore';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { StatusLine, type StatusLineProps } from '../ui/StatusLine';

interface ChannelRowProps {
  probeChannel: ProbeChannel;
  coilIndex: number;
  suggestedSlot: Slot | undefined;
}

/** One channel with its value and slot. A tap chooses the slot. */
export function ChannelRow({ probeChannel, coilIndex, suggestedSlot }: ChannelRowProps): ReactElement {
  const { channelId, channel, probe } = probeChannel;
  const { t } = useTranslation();
  const { formatQuantity } = useUnitFormatter();
  const sheet = useDisclosure();
  const valueSI = useProbes((state) => getLiveValueSI(state, channelId));
  const { slot, otherCoilName, setSlot } = useChannelAssignment(channelId, coilIndex);

  function formatSlot(option: Slot | null): string {
    return option ? t(`terms.slots.${option}`) : t('probes.notAssigned');
  }

  function getStatus(): StatusLineProps {
    if (slot) {
      return {
        icon: 'check',
        color: SLOT_COLORS[slot] ?? 'text',
        text: joinParts([formatSlot(slot), otherCoilName]),
      };
    }
    return suggestedSlot
      ? { color: 'primary', text: t('probes.suggestedSlot', { slot: formatSlot(suggestedSlot) }) }
      : { text: t(probe.linkState === 'idle' ? 'probes.assignToConnect' : 'probes.notAssigned') };
  }

  const title = formatChannelName(t, t(`probes.channelKinds.${channel.kind}`), probeChannel);
  const valueText =
    valueSI === undefined ? t('probes.noReading') : formatQuantity(valueSI, CHANNEL_QUANTITIES[channel.kind]);
  const status = getStatus();

  return (
    <>
      <ListRow
        title={title}
        value={valueText}
        aria-label={[title, valueText, status.text].join(', ')}
        onPress={sheet.open}
      >
        <StatusLine {...status} />
      </ListRow>
      {sheet.isOpen && (
        <OptionSheet
          title={joinParts([title, valueText])}
          options={[...COMPATIBLE_SLOTS[channel.kind], null]}
          value={otherCoilName === null ? slot : null}
          getLabel={formatSlot}
          onChange={setSlot}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
