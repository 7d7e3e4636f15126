// Jest and the browser run a worklet as an ordinary function. These helpers apply the rules of a
// worklet runtime, using the source text and closure that the Babel plugin attaches to it.
import { Skia } from '@shopify/react-native-skia';

import type { WorkletRunner } from '@/infrastructure/device/workletRunner';

interface CompiledWorklet {
  __closure: Record<string, unknown>;
  __initData: { code: string };
}

function isCompiledWorklet(value: unknown): value is CompiledWorklet {
  return typeof value === 'function' && '__workletHash' in value;
}

/** Names the ordinary functions that `value` captures, directly or through other worklets. */
export function findNonWorkletNames(value: unknown, name = 'the callback itself'): string[] {
  if (!isCompiledWorklet(value)) return typeof value === 'function' ? [name] : [];
  return Object.entries(value.__closure).flatMap(([key, item]) => findNonWorkletNames(item, key));
}

function copyToRuntime(value: unknown): unknown {
  if (isCompiledWorklet(value)) {
    const worklet = new Function(`return (${value.__initData.code})`)();
    return worklet.bind({ __closure: copyToRuntime(value.__closure) });
  }
  if (typeof value === 'function') throw new Error(`function "${value.name}" is not a worklet`);
  if (Array.isArray(value)) return value.map(copyToRuntime);
  // On a device, `Skia` and its objects are host objects, which runtimes share by reference.
  if (value === Skia || value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyToRuntime(item)]));
}

/** Runs a worklet from its source text, with no access to the module that defined it. */
export const isolatedWorkletRunner: WorkletRunner = {
  runWorklet: async (worklet, ...args) =>
    (copyToRuntime(worklet) as typeof worklet)(...(copyToRuntime(args) as typeof args)),
};
