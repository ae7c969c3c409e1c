import type { Slot } from '../../../common/measurement/slots';
import { useServices } from '../../contexts/ServicesContext';
import { findAssignment, isOnOtherCoil } from '../../services/measurement/assignments';
import { selectCoilName } from '../../services/measurement/selectors';
import { useMeasurement } from '../measurement/useMeasurement';

interface ChannelAssignment {
  slot: Slot | null;
  /** null unless `slot` belongs to another coil. */
  otherCoilName: string | null;
  /** Assigns the channel to a slot of this coil. null detaches it from this coil. */
  setSlot: (slot: Slot | null) => void;
}

/** The assignment of a channel, as seen from the coil `coilIndex`. */
export function useChannelAssignment(channelId: string, coilIndex: number): ChannelAssignment {
  const { probeFeed } = useServices();
  const assignment = useMeasurement((state) => findAssignment(state.draft, channelId));
  const otherCoilName = useMeasurement((state) =>
    assignment && isOnOtherCoil(assignment, coilIndex) ? selectCoilName(state, assignment.coilIndex) : null,
  );
  const slot = assignment?.slot ?? null;

  function setSlot(nextSlot: Slot | null): void {
    if (nextSlot === (otherCoilName === null ? slot : null)) {
      return;
    }
    if (nextSlot) {
      probeFeed.assignChannel({ coilIndex, slot: nextSlot }, channelId);
    } else {
      probeFeed.unassignChannel(channelId);
    }
  }

  return { slot, otherCoilName, setSlot };
}
