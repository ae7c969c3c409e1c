import type { ReactElement } from 'react';
import type { TileView } from '../../../common/sharing/frameView';
import { SlotCard } from '../live/SlotCard';
import { Sparkline } from '../probes/Sparkline';
import { StatusLine } from '../ui/StatusLine';

interface SharedTileProps {
  tile: TileView;
  isFrameStale: boolean;
}

export function SharedTile({ tile, isFrameStale }: SharedTileProps): ReactElement {
  const { slot, valueText, sourceText, isStale, sparklinePoints } = tile;

  return (
    <SlotCard
      accessible
      role="group"
      slot={slot}
      valueText={valueText}
      isStale={isStale || isFrameStale}
      sparkline={<Sparkline points={sparklinePoints} slot={slot} />}
    >
      <StatusLine text={sourceText} color={isStale ? 'warning' : undefined} />
    </SlotCard>
  );
}
