import type { Task } from '@crochet/geometry';
import { useEffect, useState } from 'react';

import { runInTimeSlices } from '../services/timeSlices';
import { useServices } from './useServices';

/** Runs a task in time slices whenever `createTask` changes, and returns the result of the last one that finished. */
export function useTaskResult<Result>(createTask: () => Task<Result>): Result | undefined {
  const { clock } = useServices();
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    // An error that an updater throws reaches the error boundary.
    const onError = (error: unknown): void =>
      setResult(() => {
        throw error;
      });
    return runInTimeSlices(createTask(), clock, { onResult: setResult, onError });
  }, [clock, createTask]);
  return result;
}
