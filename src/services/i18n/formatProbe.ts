import type { TFunction } from 'i18next';
import type { UnitFormatter } from '../../../common/units/formatter';
import { SUPERHEAT_SLOTS } from '../grading/slotValues';
import type { Battery } from '../probes/drivers/probeDriver';
import type { ProbeChannel } from '../probes/probeStore';

/** Returns `name`, or "name, low side" or "name 2" where the probe has several channels of the same kind. */
export function formatChannelName(t: TFunction, name: string, { probe, channel }: ProbeChannel): string {
  const similarChannels = probe.channels.filter(({ kind }) => kind === channel.kind);
  if (similarChannels.length === 1) {
    return name;
  }
  if (channel.hardwareSlot) {
    const side = SUPERHEAT_SLOTS.includes(channel.hardwareSlot) ? 'low' : 'high';
    return t(`probes.channelSides.${side}`, { name });
  }
  return `${name} ${similarChannels.indexOf(channel) + 1}`;
}

export function formatBattery(t: TFunction, { formatNumber }: UnitFormatter, battery: Battery): string {
  return 'percent' in battery
    ? t('probes.battery.percent', { percent: formatNumber(battery.percent, 0) })
    : t('probes.battery.volts', { volts: formatNumber(battery.millivolts / 1000, 1) });
}
