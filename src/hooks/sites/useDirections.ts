import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { createDirectionsUrl, type Destination } from '../../services/geo/directions';

/** Opens directions in the phone's maps app. */
export function useDirections(): UseMutationResult<unknown, Error, Destination> {
  const { systemLinks } = useServices();
  const mapsApp = Platform.OS === 'ios' ? 'apple' : 'google';
  return useMutation({
    mutationFn: (destination) => systemLinks.openUrl(createDirectionsUrl(destination, mapsApp)),
  });
}
