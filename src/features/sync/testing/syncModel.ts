import type { ReceiptRecord } from '@/infrastructure/api/generated';
import { fakeApi } from '@/testing/api/fakeApi';
import { setOnline } from '@/testing/network';

import { SimulatedDevice } from './SimulatedDevice';
import { SimulatedNetwork } from './SimulatedNetwork';

export const ACCOUNT_IDS = ['account-a', 'account-b'];

/** What a user entered once. `amountYen` is unique to it, and `payee` to the paper receipt. */
export interface Version {
  amountYen: number;
  payee: string;
  /** The whole content after a crop; otherwise the payee, with which every crop starts. */
  imagePrefix: string;
  accountId: string;
  device: SimulatedDevice;
  isConfirmed: boolean;
  /** The user has edited, discarded or deleted it since. */
  isWithdrawn: boolean;
  /** The versions that the user saw and meant to replace with this one. */
  replacedAmounts: number[];
}

/** The users' intentions. It has no statuses, revisions or mutation ids. */
export interface SyncModel {
  versions: Map<number, Version>;
  deletionRequestIds: Set<string>;
  /** The app told the user that these are deleted. */
  completedDeletionIds: Set<string>;
  resentIds: Set<string>;
  localDeletions: { device: SimulatedDevice; id: string }[];
}

interface ServerWrite {
  accountId: string;
  previous: ReceiptRecord | undefined;
  current: ReceiptRecord;
  image: string | undefined;
}

export interface SyncSystem {
  devices: SimulatedDevice[];
  network: SimulatedNetwork;
  serverWrites: ServerWrite[];
}

export function createModel(): SyncModel {
  return {
    versions: new Map(),
    deletionRequestIds: new Set(),
    completedDeletionIds: new Set(),
    resentIds: new Set(),
    localDeletions: [],
  };
}

/** Two devices, which start on the same account. */
export function createSystem(): SyncSystem {
  const network = new SimulatedNetwork();
  const serverWrites: ServerWrite[] = [];
  setOnline(true);
  fakeApi.resetState();
  fakeApi.overrideRoute('*', network.handleRequest);
  for (const accountId of ACCOUNT_IDS) {
    const server = fakeApi.getServer(accountId);
    const saveRecord = server.saveRecord.bind(server);
    server.saveRecord = (current) => {
      const previous = server.records.get(current.id);
      const image = server.images.get(current.imageId);
      serverWrites.push({ accountId, previous, current, image });
      saveRecord(current);
    };
  }
  const devices = [new SimulatedDevice(ACCOUNT_IDS[0]), new SimulatedDevice(ACCOUNT_IDS[0])];
  return { devices, network, serverWrites };
}

export function disposeSystem({ devices }: SyncSystem) {
  for (const device of devices) {
    device.killProcess();
    device.sqlite.close();
  }
  jest.clearAllTimers();
}
