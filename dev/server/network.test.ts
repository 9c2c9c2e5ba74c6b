import { createServer } from 'node:net';

import { findFreePort, findLanAddress, listenOnPort } from './network';

const loopback = { address: '127.0.0.1', family: 'IPv4', internal: true };

describe('findLanAddress', () => {
  it('skips loopback, virtual and IPv6 addresses', () => {
    const address = findLanAddress({
      lo: [loopback],
      docker0: [{ address: '198.51.100.1', family: 'IPv4', internal: false }],
      en0: [
        { address: '2001:db8::1', family: 'IPv6', internal: false },
        { address: '192.0.2.20', family: 'IPv4', internal: false },
      ],
    });

    expect(address).toBe('192.0.2.20');
  });

  it('returns the loopback address when there is no network', () => {
    expect(findLanAddress({ lo: [loopback] })).toBe('127.0.0.1');
  });
});

describe('findFreePort', () => {
  it('returns another port when the preferred one is in use', async () => {
    const otherServer = createServer();
    const usedPort = await listenOnPort(otherServer, 0);

    const port = await findFreePort(usedPort);
    otherServer.close();

    expect(port).not.toBe(usedPort);
  });
});
