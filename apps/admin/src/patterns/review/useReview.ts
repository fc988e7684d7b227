import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import type { Review } from './createReview';

const DEBOUNCE_MS = 300;

/** Reviews the form's values after each pause in typing. A large blanket takes seconds, so a worker does it. */
export function useReview(): UseQueryResult<Review> {
  const values: unknown = useWatch();
  return useQuery({
    queryKey: ['review', values],
    queryFn: async ({ signal }) => {
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
      signal.throwIfAborted();
      return runWorker(values, signal);
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

function runWorker(values: unknown, signal: AbortSignal): Promise<Review> {
  const worker = new Worker(new URL('./reviewWorker.ts', import.meta.url), { type: 'module' });
  signal.addEventListener('abort', () => worker.terminate());
  return new Promise<Review>((resolve, reject) => {
    worker.addEventListener('message', ({ data }: MessageEvent<Review>) => resolve(data));
    worker.addEventListener('error', (event) => {
      event.preventDefault();
      reject(new Error(event.message));
    });
    worker.postMessage(values);
  }).finally(() => worker.terminate());
}
