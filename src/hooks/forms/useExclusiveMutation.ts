import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useId } from 'react';

export type ExclusiveMutation<TVariables, TResult> = UseMutationResult<TResult, Error, TVariables>;

/** A mutation that a double tap runs once: `mutate` is ignored while it runs and while its screen is leaving. */
export function useExclusiveMutation<TVariables = void, TResult = unknown>(
  mutationFn: (variables: TVariables) => Promise<TResult>,
  onSuccess?: (result: TResult) => void,
): ExclusiveMutation<TVariables, TResult> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ mutationKey, mutationFn, onSuccess });

  return {
    ...mutation,
    mutate(...mutateArguments) {
      // isMutating changes synchronously; isPending changes only with the next render.
      if (navigation.isFocused() && queryClient.isMutating({ mutationKey }) === 0) {
        mutation.mutate(...mutateArguments);
      }
    },
  };
}
