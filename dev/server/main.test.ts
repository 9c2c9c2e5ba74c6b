import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { listenOnPort } from './network';

function runDevCommand(commandArguments) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts', ...commandArguments],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: process.cwd() },
      timeout: 60_000,
    },
  );
}

it.each([
  [['--feed', 'missing.json'], /--feed .*missing\.json: ENOENT/],
  [['--feed', 'catalog/local.csv'], /local\.csv: .*not valid JSON/],
  [['--feed', 'package.json'], /package\.json: expected an integer "version"/],
  [['--port', 'abc'], /Expected an integer from 1 to 65535/],
])('exits with an explanation for %j', (commandArguments, expectedError) => {
  const { status, stderr } = runDevCommand(commandArguments);

  expect(status).toBe(1);
  expect(stderr).toMatch(expectedError);
});

it('exits with an explanation when the port is in use', async () => {
  const otherServer = createServer();
  const port = await listenOnPort(otherServer, 0);

  const { status, stderr } = runDevCommand(['--port', `${port}`]);
  otherServer.close();

  expect(status).toBe(1);
  expect(stderr).toContain(`cannot use port ${port}`);
});
