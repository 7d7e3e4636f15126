import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useId } from 'react';

/** Ignores `mutate` while a call is pending: a double tap can arrive before its button is disabled. */
export function useExclusiveMutation<Result, Variables>(
  options: UseMutationOptions<Result, Error, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  return {
    ...mutation,
    mutate: (...args) => {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...args);
    },
  };
}
