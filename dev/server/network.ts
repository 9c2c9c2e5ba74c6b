import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { Server } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';
import { setTimeout } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const POLL_INTERVAL_MS = 200;

/** Container, virtual machine and VPN interfaces, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|virtualbox|vmnet|vmware)/i;

/** Returns the first IPv4 address of a physical interface, or the loopback address. */
export function findLanAddress(
  interfacesByName: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string {
  const lanInterface = Object.entries(interfacesByName)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? LOOPBACK_ADDRESS;
}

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

/** Returns `preferredPort` if it is free, and otherwise any free port. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer();
  const port = await listenOnPort(server, preferredPort).catch(() =>
    listenOnPort(server, 0),
  );
  await once(server.close(), 'close');
  return port;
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
