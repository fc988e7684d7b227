import assert from 'node:assert';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

/** Combines the calls of one event loop iteration into one call of `runBatch`, which returns one output per input. */
export function batchCalls<Input, Output extends object>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  let pendingInputs: Input[] = [];
  let pendingOutputs: Promise<Output[]> | undefined;

  function flushBatch(): Promise<Output[]> {
    const inputs = pendingInputs;
    pendingInputs = [];
    pendingOutputs = undefined;
    return runBatch(inputs);
  }

  return async (input) => {
    const index = pendingInputs.push(input) - 1;
    pendingOutputs ??= waitForImmediate().then(flushBatch);
    const output = (await pendingOutputs)[index];
    assert(output, 'runBatch must return one output per input');
    return output;
  };
}
