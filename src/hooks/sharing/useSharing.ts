import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../contexts/ServicesContext';
import type { SharingState } from '../../services/sharing/sharePublisher';

/** The state of this phone's own share. A frame that changes none of its fields causes no render. */
export function useSharing(): SharingState {
  return useStore(
    useServices().sharePublisher.state,
    useShallow((state) => state),
  );
}
