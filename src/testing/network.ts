import { onlineManager } from '@tanstack/react-query';

/** Wrap the call in `act` while a component is mounted. */
export function setOnline(isOnline: boolean) {
  onlineManager.setOnline(isOnline);
}
