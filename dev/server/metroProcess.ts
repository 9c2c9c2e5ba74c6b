import { spawn } from 'node:child_process';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Returns the variables that Expo CLI and app.config.ts read. */
export function createMetroEnvironment(
  parentEnvironment: NodeJS.ProcessEnv,
  feedUrl: string,
  isTty: boolean,
): NodeJS.ProcessEnv {
  return {
    CANDIL_EDITOR_EMAIL: 'editor@example.org',
    // Expo Go on an iPhone needs EXPO_OFFLINE=0, because offline mode ignores the Expo login.
    EXPO_OFFLINE: '1',
    ...parentEnvironment,
    CANDIL_DEV_SERVER: '1',
    CANDIL_FEED_URL: feedUrl,
    EXPO_NO_TELEMETRY: '1',
    // Headless mode skips the DevTools download and the network probes.
    ...(isTty ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
  };
}

/** Runs `expo start`. When either it or this process ends, so does the other. */
export function startMetro(metroPort: number, feedUrl: string): void {
  const metroProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', `${metroPort}`],
    {
      env: createMetroEnvironment(process.env, feedUrl, process.stdout.isTTY),
      // Expo prints the QR code only to a TTY.
      stdio: 'inherit',
    },
  );

  metroProcess.on('exit', (exitCode) =>
    process.exit(metroProcess.killed ? 0 : (exitCode ?? 1)),
  );
  process.on('exit', () => metroProcess.kill());
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => metroProcess.kill());
  }
}
