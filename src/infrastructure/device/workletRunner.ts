import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

export interface WorkletRunner {
  /**
   * Runs `worklet` off the JS thread, one call at a time. `worklet` and every function that it
   * calls need the `'worklet'` directive.
   */
  runWorklet<Args extends unknown[], Result>(
    worklet: (...args: Args) => Result,
    ...args: Args
  ): Promise<Result>;
}

let runtime: WorkletRuntime | undefined;

export const deviceWorkletRunner: WorkletRunner = {
  runWorklet(worklet, ...args) {
    // Created on first use, so that a launch for background sending starts no second runtime.
    runtime ??= createWorkletRuntime({ name: 'image-processing' });
    return runOnRuntimeAsync(runtime, worklet, ...args);
  },
};
