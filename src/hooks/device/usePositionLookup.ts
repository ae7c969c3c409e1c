import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import type { PositionResult } from '../../services/device/geolocation';

type Position = Extract<PositionResult, { status: 'located' }>;
export type PositionFailure = 'denied' | 'unavailable';
type LookupResult<TValue> = { failure: null; value: TValue } | { failure: PositionFailure };

interface PositionLookup {
  lookUpPosition: () => void;
  isPending: boolean;
  failure: PositionFailure | null;
}

/** Reads a value from the phone's position. `onFound` is not called after the caller unmounts. */
export function usePositionLookup<TValue>(
  getValue: (position: Position) => TValue | null,
  onFound: (value: TValue) => void,
): PositionLookup {
  const { geolocation } = useServices();
  const { mutate, isPending, data } = useMutation({
    async mutationFn(): Promise<LookupResult<TValue>> {
      const position = await geolocation.getCurrentPosition();
      if (position.status !== 'located') {
        return { failure: position.status };
      }
      const value = getValue(position);
      return value === null ? { failure: 'unavailable' } : { failure: null, value };
    },
  });

  return {
    lookUpPosition: () =>
      mutate(undefined, { onSuccess: (result) => result.failure === null && onFound(result.value) }),
    isPending,
    failure: data?.failure ?? null,
  };
}
