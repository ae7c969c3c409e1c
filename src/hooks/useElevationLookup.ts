import { useMutation } from '@tanstack/react-query';
import { ELEVATION_LIMITS_M } from '../../common/measurement/systemSetup';
import { isInRange } from '../../common/range';
import { useServices } from '../contexts/ServicesContext';
import type { PositionResult } from '../services/device/geolocation';

interface ElevationLookup {
  lookUpElevation: () => void;
  isPending: boolean;
  failure: 'denied' | 'unavailable' | null;
}

function getElevationM(position: PositionResult): number | null {
  const altitudeM = position.status === 'located' ? position.altitudeM : null;
  return altitudeM !== null && isInRange(altitudeM, ELEVATION_LIMITS_M) ? Math.round(altitudeM) : null;
}

/** Reads the elevation from the phone's position. `onFound` is not called after the caller unmounts. */
export function useElevationLookup(onFound: (elevationM: number) => void): ElevationLookup {
  const { geolocation } = useServices();
  const { mutate, isPending, data: position } = useMutation({ mutationFn: geolocation.getCurrentPosition });

  function handlePosition(newPosition: PositionResult): void {
    const elevationM = getElevationM(newPosition);
    if (elevationM !== null) {
      onFound(elevationM);
    }
  }

  const hasFailed = position !== undefined && getElevationM(position) === null;
  const failureKind = position?.status === 'denied' ? 'denied' : 'unavailable';
  return {
    lookUpElevation: () => mutate(undefined, { onSuccess: handlePosition }),
    isPending,
    failure: hasFailed ? failureKind : null,
  };
}
