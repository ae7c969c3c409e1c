import { useMutation } from '@tanstack/react-query';
import type { Coordinates } from '../../common/api/geo';
import { useServices } from '../contexts/ServicesContext';
import type { PositionResult } from '../services/device/geolocation';

export interface PositionLookup {
  lookUpPosition: () => void;
  isPending: boolean;
  failure: 'denied' | 'unavailable' | null;
}

/** Reads the phone's position. `onLocated` is not called after the caller unmounts. */
export function usePositionLookup(onLocated: (coordinates: Coordinates) => void): PositionLookup {
  const { geolocation } = useServices();
  const { mutate, isPending, data } = useMutation({ mutationFn: geolocation.getCurrentPosition });

  function handlePosition(position: PositionResult): void {
    if (position.status === 'located') {
      onLocated({ lat: position.lat, lng: position.lng });
    }
  }

  return {
    lookUpPosition: () => mutate(undefined, { onSuccess: handlePosition }),
    isPending,
    failure: data && data.status !== 'located' ? data.status : null,
  };
}
