import { SLOT_QUANTITIES, SLOTS, type Slot } from '../measurement/slots';
import { getSparklinePoints } from '../sparkline';
import { terms } from '../terms';
import type { UnitFormatter } from '../units/formatter';
import type { SharedSample, SharedSignals, SharedSlot, ShareFrame } from './frame';

const SEPARATOR = ' · ';

const STATUS_TEXTS: Record<SharedSample['status'], string> = {
  manual: terms.provenance.manual,
  streaming: 'Probe',
  held: 'Held',
  stale: terms.provenance.stale,
};

export interface TileView {
  slot: Slot;
  label: string;
  valueText: string | null;
  unitSymbol: string;
  sourceText: string;
  isStale: boolean;
  sparklinePoints: string | undefined;
}

export interface ReadoutView {
  values: { label: string; valueK: number | null; caption: string }[];
  steadyState: { isSteadyState: boolean; text: string } | null;
}

export interface SectionView {
  /** null when the frame has one section. */
  title: string | null;
  readout: ReadoutView | null;
  tiles: TileView[];
}

/** "Manual · 12 min ago" or "Probe · validated" */
function formatSource({ status, validated, ageMinutes }: SharedSample): string {
  const parts = [STATUS_TEXTS[status]];
  if (status === 'streaming' || status === 'held') {
    parts.push(validated ? terms.provenance.validated : terms.provenance.notValidated);
  }
  if (ageMinutes > 0) {
    parts.push(`${ageMinutes} min ago`);
  }
  return parts.join(SEPARATOR);
}

function createTileView({ slot, sample }: SharedSlot, formatter: UnitFormatter): TileView {
  const quantity = SLOT_QUANTITIES[slot];
  const formatSample = sample?.status === 'manual' ? formatter.formatNominalValue : formatter.formatValue;
  const trend = sample?.trend.map(([seconds, value]) => ({ timeMs: seconds * 1000, value }));
  return {
    slot,
    label: terms.slots[slot],
    valueText: sample && formatSample(sample.valueSI, quantity),
    unitSymbol: formatter.getUnitSymbol(quantity),
    sourceText: sample ? formatSource(sample) : 'Not measured',
    isStale: sample?.status === 'stale',
    sparklinePoints: getSparklinePoints(trend ?? [], slot),
  };
}

function createReadoutView(signals: SharedSignals, formatter: UnitFormatter): ReadoutView {
  const { superheatK, subcoolingK, saturatedSuctionC, saturatedLiquidC, isSteadyState } = signals;
  const formatCaption = (name: string, temperatureC: number | null): string =>
    temperatureC === null
      ? `No ${name.toLowerCase()} temperature`
      : `${name} ${formatter.formatQuantity(temperatureC, 'temperature')}`;
  return {
    values: [
      {
        label: terms.superheat,
        valueK: superheatK,
        caption: formatCaption('Evaporating', saturatedSuctionC),
      },
      {
        label: terms.subcooling,
        valueK: subcoolingK,
        caption: formatCaption('Condensing', saturatedLiquidC),
      },
    ],
    steadyState:
      isSteadyState === null ? null : { isSteadyState, text: isSteadyState ? 'Settled' : 'Settling' },
  };
}

/** "R-410A · Cooling · TXV" */
export function formatSharedSetup({ refrigerantId, systemType, metering }: ShareFrame['setup']): string {
  return [refrigerantId, terms.shortSystemTypes[systemType], terms.shortMetering[metering]].join(SEPARATOR);
}

/** What the share page and the app's viewer draw. Several coils get a section each, and one for the air. */
export function createSectionViews({ coils, airSlots }: ShareFrame, formatter: UnitFormatter): SectionView[] {
  const createSection = (
    title: string | null,
    signals: SharedSignals | null,
    slots: SharedSlot[],
  ): SectionView => ({
    title,
    readout: signals && createReadoutView(signals, formatter),
    tiles: slots
      .map((slot) => createTileView(slot, formatter))
      .sort((a, b) => SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot)),
  });

  if (coils.length === 1) {
    return coils.map(({ signals, slots }) => createSection(null, signals, [...slots, ...airSlots]));
  }
  return [
    ...coils.map(({ coilIndex, signals, slots }) => createSection(`Coil ${coilIndex}`, signals, slots)),
    createSection('Air', null, airSlots),
  ];
}
