import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { LatestFrame } from '../../../common/api/shares';
import { VIEWER_POLL_INTERVAL_MS } from '../../../common/sharing/frameAge';
import { useServices } from '../../contexts/ServicesContext';
import { fetchLatestFrame } from '../../services/sharing/shareRequests';
import { useNowMs } from '../device/useNowMs';

export type ShareViewerState =
  { status: 'loading' | 'unreachable' | 'ended' } | ({ status: 'active'; isOffline: boolean } & LatestFrame);

/** Polls a share while the screen is focused. `ageMs` keeps growing when no response arrives. */
export function useShareViewer(token: string): ShareViewerState {
  const { publicApi } = useServices();
  const nowMs = useNowMs(VIEWER_POLL_INTERVAL_MS);
  const { data, dataUpdatedAt, isError, isFetched } = useQuery({
    queryKey: ['latestFrame', token],
    queryFn: ({ signal }) => fetchLatestFrame(publicApi, token, signal),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => state.data !== null && VIEWER_POLL_INTERVAL_MS,
    staleTime: 0,
  });

  if (data === undefined) {
    return { status: isFetched ? 'unreachable' : 'loading' };
  }
  if (data === null) {
    return { status: 'ended' };
  }
  const ageMs = data.ageMs + Math.max(nowMs - dataUpdatedAt, 0);
  return { ...data, ageMs, status: 'active', isOffline: isError };
}
