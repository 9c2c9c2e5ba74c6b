import { createProxyServer, proxyUpgrade } from 'httpxy';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';

import { LOOPBACK_ADDRESS, waitUntilListening } from './network';
import { SERVER_START_PARAMETER } from '../endpoints';

export interface MetroProxy {
  forwardRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void>;
  forwardUpgrade(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): Promise<void>;
}

/** A request that arrives while Metro is starting waits for it. */
export function createMetroProxy(metroPort: number): MetroProxy {
  const target = `http://${LOOPBACK_ADDRESS}:${metroPort}`;
  // Without `agent: false`, a request can reuse a socket that Metro is closing.
  const proxy = createProxyServer({ target, agent: false });
  proxy.on('proxyRes', (metroResponse, request) => {
    const isVersioned = request.url?.includes(`&${SERVER_START_PARAMETER}=`);
    if (isVersioned && metroResponse.statusCode === 200) {
      metroResponse.headers['cache-control'] = 'max-age=86400';
      delete metroResponse.headers.pragma;
    }
  });
  const metroStartup = waitUntilListening(metroPort);

  return {
    async forwardRequest(request, response) {
      await metroStartup;
      await proxy.web(request, response);
    },
    async forwardUpgrade(request, socket, head) {
      await proxyUpgrade(target, request, socket, head, { xfwd: false });
    },
  };
}
