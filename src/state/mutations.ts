import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { ApiClient } from '@/lib/api/client';
import { Recorder } from '@/lib/sync/recorder';
import { useSession } from '@/security/useSession';

export function useApi(): ApiClient {
  return useSession().engine.api;
}

export function useRecorder(): Recorder {
  const { engine, user } = useSession();
  return new Recorder(engine, useDevice(), user.userId);
}

/** A call made while an earlier one runs joins it, so that a double tap saves once. */
function useSingleMutation<Input, Output>(
  run: (input: Input) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const runningCall = useRef<Promise<Output> | null>(null);
  return useMutation({
    mutationFn: (input: Input) =>
      (runningCall.current ??= run(input).finally(() => {
        runningCall.current = null;
      })),
  });
}

/** Saves work to the queue, with or without a network. */
export function useQueueMutation<Input = void, Output = void>(
  save: (input: Input, recorder: Recorder) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const recorder = useRecorder();
  return useSingleMutation((input: Input) => save(input, recorder));
}

/** Calls the server after the queue has gone out, and resolves once the working set shows it. */
export function useServerMutation<Input = void, Output = void>(
  call: (input: Input, api: ApiClient) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const { engine } = useSession();
  const queryClient = useQueryClient();
  return useSingleMutation(async (input: Input) => {
    await engine.syncNow();
    const output = await call(input, engine.api);
    // The call has succeeded, so a failure to read it back must not be reported as its failure.
    await engine.syncNow().catch(() => undefined);
    void queryClient.invalidateQueries();
    return output;
  });
}
