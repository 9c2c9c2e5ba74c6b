import { Command, InvalidArgumentError } from 'commander';
import getPort from 'get-port';
import { lanNetwork } from 'lan-network';
import path from 'node:path';

import { FEED_PATH } from '../endpoints';
import { createDevServer } from './devServer';
import { readFeedFileVersion } from './feedSource';
import { startMetro } from './metroProcess';
import { createMetroProxy } from './metroProxy';
import { listenOnPort } from './network';

interface CommandOptions {
  port: number;
  feed?: string;
  production: boolean;
}

const DEFAULT_PORT = 8090;
const DEFAULT_METRO_PORT = 8081;
const MAX_PORT = 65535;

const program = new Command('npm run dev --')
  .description('Starts Metro, the browser preview and the stand-in feed.')
  .option('--port <number>', 'preview and feed port', parsePort, DEFAULT_PORT)
  .option('--feed <file>', 'serve this feed file', resolveFilePath)
  .option('--production', 'minify the preview and set dev=false', false)
  .action(startServers);

function parsePort(value: string): number {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new InvalidArgumentError(
      `Expected an integer from 1 to ${MAX_PORT}.`,
    );
  }
  return port;
}

function resolveFilePath(filePath: string): string {
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

function exitWithError(summary: string, cause: unknown, hint: string): never {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return program.error(`error: ${summary}: ${reason}\n${hint}`);
}

async function describeFeed(feedFilePath?: string): Promise<string> {
  if (feedFilePath === undefined) {
    return 'stand-in';
  }

  const version = await readFeedFileVersion(feedFilePath).catch(
    (error: unknown) =>
      exitWithError(
        `cannot serve --feed ${feedFilePath}`,
        error,
        'Pass the feed.json that "npm run catalog -- release" wrote.',
      ),
  );
  return `${feedFilePath}, version ${version}; the app installs only a version above its own`;
}

async function startServers(options: CommandOptions): Promise<void> {
  const feedDescription = await describeFeed(options.feed);

  // Only the default instance asks for Metro's usual port, so that instances
  // that start together do not race for it.
  const metroPort = await getPort({
    port: options.port === DEFAULT_PORT ? DEFAULT_METRO_PORT : undefined,
  });
  const server = createDevServer({
    feedFilePath: options.feed,
    isProduction: options.production,
    metroProxy: createMetroProxy(metroPort),
  });
  await listenOnPort(server, options.port).catch((error: unknown) =>
    exitWithError(
      `cannot use port ${options.port}`,
      error,
      'Stop the program that uses it, or run "npm run dev -- --port <number>".',
    ),
  );

  // These options choose among the local interfaces and send no packet.
  const { address } = await lanNetwork({ noProbe: true, noDhcp: true });
  const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? address;
  const feedUrl = `http://${lanAddress}:${options.port}${FEED_PATH}`;
  console.log(`Browser preview: http://localhost:${options.port}`);
  console.log(`Feed for phones: ${feedUrl} (${feedDescription})\n`);
  startMetro(metroPort, feedUrl);
}

void program.parseAsync();
