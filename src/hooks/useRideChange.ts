import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { Runtime } from '../store/runtime';
import { RIDES } from './useRideQueries';
import { useRuntime } from './useRuntime';

/** A change to the stored rides. Every list and total is read again after it. */
export function useRideChange<Input = void>(
  change: (runtime: Runtime, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const runtime = useRuntime();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => change(runtime, input),
    onSettled: () => void queries.invalidateQueries({ queryKey: [RIDES] }),
  });
}
