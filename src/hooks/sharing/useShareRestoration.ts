import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Resumes a stored share in an effect, so that the first screen renders before any network call. */
export function useShareRestoration(): void {
  const { sharePublisher } = useServices();

  useEffect(() => void sharePublisher.load().catch(console.error), [sharePublisher]);
}
