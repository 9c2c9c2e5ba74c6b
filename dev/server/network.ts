import { once } from 'node:events';
import { connect } from 'node:net';
import type { Server } from 'node:net';
import { setTimeout } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const POLL_INTERVAL_MS = 200;

/** Resolves with the bound port, which the system chooses if `port` is 0. */
export async function listenOnPort(
  server: Server,
  port: number,
): Promise<number> {
  await once(server.listen(port), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, received ${address}`);
  }
  return address.port;
}

export async function waitUntilListening(port: number): Promise<void> {
  while (!(await isListening(port))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_ADDRESS);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
