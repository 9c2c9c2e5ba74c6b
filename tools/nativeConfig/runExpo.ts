import { execFileSync } from 'node:child_process';

/** Runs an Expo command offline. It ignores .env files and the shell's CANDIL_* variables, so results are repeatable. */
export function runExpo(
  commandArguments: string[],
  variables: Record<string, string> = {},
): void {
  const env = { ...process.env };
  for (const name of Object.keys(env)) {
    if (name.startsWith('CANDIL_')) {
      env[name] = '';
    }
  }
  execFileSync('npx', ['expo', ...commandArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...env,
      ...variables,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
}
