import { EventEmitter } from 'node:events';

/** Stands in for a socket.io client. A test calls `emit` to deliver an event from the server. */
class FakeSocket extends EventEmitter {
  active = false;
  auth: unknown;

  connect() {
    this.active = true;
  }

  disconnect() {
    this.active = false;
  }
}

/** The sockets that the current test has created, oldest first. */
export const sockets: FakeSocket[] = [];

export function io(_url: string, { auth }: { auth: unknown }) {
  const socket = Object.assign(new FakeSocket(), { auth });
  sockets.push(socket);
  return socket;
}
