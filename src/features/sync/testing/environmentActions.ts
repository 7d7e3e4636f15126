import { isOnline } from '@/infrastructure/api/network';
import { fakeApi } from '@/testing/api/fakeApi';
import { setOnline } from '@/testing/network';

import { advanceTime, FAULTS, LATENCY_MS } from './SimulatedNetwork';
import { ignoreRejection, selectItem, type Step } from './userActions';
import { refreshReceipts } from '../data/refreshReceipts';

export const ENVIRONMENT_ACTIONS = {
  refreshReceipts({ system }: Step) {
    system.devices.forEach((device) => ignoreRejection(refreshReceipts(device.sync)));
  },
  importReceipt({ device, index }: Step) {
    const server = fakeApi.getServer(device.accountId);
    const id = selectItem([...server.records.keys()], index);
    if (id) {
      server.importReceipt(id);
    }
  },
  changeConnection({ index }: Step) {
    setOnline(!isOnline() || index % 2 === 0);
  },
  /** Up to five faults in a row, which is more than the retries of one receipt. */
  injectFaults({ system, index }: Step) {
    const faultCount = 1 + (Math.floor(index / FAULTS.length) % 5);
    const faults = Array(faultCount).fill(selectItem(FAULTS, index));
    system.network.faults = index % 2 === 0 ? faults : ['none', ...faults];
  },
  expireSessions() {
    fakeApi.expireSessions();
  },
  removeUnreferencedImages({ device }: Step) {
    const { images, records } = fakeApi.getServer(device.accountId);
    const referencedIds = [...records.values()].map(({ imageId }) => imageId);
    [...images.keys()]
      .filter((id) => !referencedIds.includes(id))
      .forEach((id) => images.delete(id));
  },
  async killAndRestartProcess({ device, index }: Step) {
    device.scheduleKill(index % 25);
    await advanceTime(4 * LATENCY_MS);
    device.killProcess();
    device.startProcess();
  },
};
