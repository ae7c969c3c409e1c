import { useAccount } from '../../contexts/AccountContext';
import { useSession } from '../../contexts/SessionContext';
import type { CrewServices, Membership } from '../../services/session/crewServices';
import { useOptionalStore } from '../app/useOptionalStore';

export type Crew = CrewServices & Membership;

/** The services and membership of the current account. null for the signed-out account, even while signed in. */
export function useCrew(): Crew | null {
  const { crew } = useSession();
  const account = useAccount();
  const membership = useOptionalStore(crew?.membership);

  return crew?.account === account && membership ? { ...crew, ...membership } : null;
}

/** False for the signed-out account. Offline, it is the last known state. */
export function useIsSeatActive(): boolean {
  return useCrew()?.member.seatActive ?? false;
}
