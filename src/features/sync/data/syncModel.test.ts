import * as fc from 'fast-check';

import { setOnline } from '@/testing/network';

import { refreshReceipts } from './refreshReceipts';
import { ENVIRONMENT_ACTIONS } from '../testing/environmentActions';
import { assertConvergence, assertInvariants } from '../testing/invariants';
import { advanceTime, LATENCY_MS } from '../testing/SimulatedNetwork';
import {
  ACCOUNT_IDS,
  createModel,
  createSystem,
  disposeSystem,
  type SyncModel,
  type SyncSystem,
} from '../testing/syncModel';
import { USER_ACTIONS } from '../testing/userActions';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 150);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const MAX_STEP_COUNT = 100;
const TIMEOUT_PER_SEQUENCE_MS = 2_000;
const SYNC_DURATION_MS = 120_000;

const ACTIONS = { ...USER_ACTIONS, ...ENVIRONMENT_ACTIONS };
type ActionName = keyof typeof ACTIONS;

/** The other actions have weight 1. These weights make conflicts between the devices common. */
const WEIGHTS: Partial<Record<ActionName, number>> = {
  captureAndConfirmReceipt: 2,
  editAndConfirmReceipt: 6,
  injectFaults: 3,
  refreshReceipts: 3,
  resolveConflict: 3,
  changeConnection: 2,
};

const actionNameArbitrary = fc.oneof(
  ...(Object.keys(ACTIONS) as ActionName[]).map((name) => ({
    arbitrary: fc.constant(name),
    weight: WEIGHTS[name] ?? 1,
  })),
);

const commandArbitrary = fc
  .record({
    name: actionNameArbitrary,
    deviceIndex: fc.nat(1),
    index: fc.nat(149),
    delayMs: fc.constantFrom(0, LATENCY_MS, 3 * LATENCY_MS, 1_000, 3_000, 42_000),
  })
  .map((step): fc.AsyncCommand<SyncModel, SyncSystem> => ({
    check: () => true,
    toString: () => JSON.stringify(step),
    async run(model, system) {
      const device = system.devices[step.deviceIndex];
      if (device.isSessionExpired) {
        device.signIn(device.accountId);
      }
      await ACTIONS[step.name]({ model, system, device, index: step.index });
      await advanceTime(step.delayMs);
      assertInvariants(model, system);
    },
  }));

async function synchronizeAccount({ devices }: SyncSystem, accountId: string) {
  devices.forEach((device) => device.signIn(accountId));
  await advanceTime(SYNC_DURATION_MS);
  const refreshes = devices.map((device) => refreshReceipts(device.sync));
  await Promise.all([...refreshes, advanceTime(SYNC_DURATION_MS)]);
}

async function runSequence(commands: Iterable<fc.AsyncCommand<SyncModel, SyncSystem>>) {
  const model = createModel();
  const system = createSystem();
  try {
    await advanceTime(0);
    await fc.asyncModelRun(() => ({ model, real: system }), commands);
    system.network.faults = [];
    setOnline(true);
    for (const accountId of ACCOUNT_IDS) {
      await synchronizeAccount(system, accountId);
      assertInvariants(model, system);
      await Promise.all(system.devices.map((device) => assertConvergence(model, device)));
    }
  } finally {
    disposeSystem(system);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test(
  'each confirmed receipt is on the server once with its latest values, or is visibly unsent',
  async () => {
    const sequences = fc.commands([commandArbitrary], { maxCommands: MAX_STEP_COUNT, size: 'max' });

    await fc.assert(fc.asyncProperty(sequences, runSequence), {
      numRuns: SEQUENCE_COUNT,
      seed: SEED,
    });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
