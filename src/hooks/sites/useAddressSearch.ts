import { skipToken, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { addressQuerySchema, type GeoSearchResponse } from '../../../common/api/geo';
import { useAccount } from '../../contexts/AccountContext';
import {
  getAddressSearchFailure,
  searchAddresses,
  type AddressSearchFailure,
} from '../../services/geo/searchAddresses';
import { useCrew } from '../account/useCrew';

const DEBOUNCE_MS = 400;

export type AddressSearch =
  | ({ status: 'found' } & GeoSearchResponse)
  | { status: 'idle' }
  | { status: 'searching' | 'no_match' | AddressSearchFailure };

/** Searches once typing pauses. Each text has its own query, so a late response never replaces a newer one. */
export function useAddressSearch(typedText: string): AddressSearch {
  const crew = useCrew();
  const { database } = useAccount();
  const [debouncedText] = useDebounce(typedText, DEBOUNCE_MS);
  const { data: searchText } = addressQuerySchema.safeParse(debouncedText);
  const { data, error } = useQuery({
    queryKey: ['address_search', { searchText }],
    queryFn:
      crew && searchText
        ? ({ signal }) => searchAddresses(crew.api, database, searchText, signal)
        : skipToken,
  });

  if (!addressQuerySchema.safeParse(typedText).success) {
    return { status: 'idle' };
  }
  if (error) {
    return { status: getAddressSearchFailure(error) };
  }
  if (!data) {
    return { status: 'searching' };
  }
  return data.results.length === 0 ? { status: 'no_match' } : { status: 'found', ...data };
}
