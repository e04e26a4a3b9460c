import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_DIRECTORY, runManageCommand, startServers, waitForUrl } from '@ojaiki/dev/scripts/servers.mjs';
import getPort from 'get-port';
import sirv from 'sirv';

const HOST = '127.0.0.1';
const DEV_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev');

function exportApp() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env,
  });
}

/** Starts the real API, worker and scheduler on a new seeded database, and serves the app and the console. */
export default async function setUpServers() {
  const [apiPort, fakesPort, appPort, consolePort] = await Promise.all([getPort(), getPort(), getPort(), getPort()]);
  const urls = {
    API_URL: `http://${HOST}:${apiPort}`,
    FAKES_URL: `http://${HOST}:${fakesPort}`,
    APP_URL: `http://${HOST}:${appPort}`,
    CONSOLE_URL: `http://${HOST}:${consolePort}`,
  };
  const runName = `ojaiki_e2e_${randomBytes(4).toString('hex')}`;
  const env = {
    DATABASE_URL: new URL(`/${runName}`, process.env.DATABASE_URL ?? 'postgresql://localhost:5432').href,
    SECRET_KEY: randomBytes(32).toString('hex'),
    REDIS_KEY_PREFIX: runName,
    DATA_DIRECTORY: join(tmpdir(), runName),
    PUBLIC_URL: urls.API_URL,
    FAKES_URL: urls.FAKES_URL,
    CORS_ORIGINS: JSON.stringify([urls.APP_URL]),
  };
  Object.assign(process.env, urls, { SECRET_KEY: env.SECRET_KEY });

  // E2E_REUSE_APP=1 skips the export when the app's source has not changed.
  const appExport = process.env.E2E_REUSE_APP ? null : exportApp();
  const consoleCommand = {
    name: 'console',
    command: `exec vite --host ${HOST} --port ${consolePort} --strictPort --logLevel error`,
    cwd: join(REPOSITORY_DIRECTORY, 'apps/console'),
  };
  const appServer = createServer(sirv(join(DEV_DIRECTORY, 'dist'), { single: true, dev: true })).listen(appPort, HOST);
  const [serversResult, exportResult] = await Promise.allSettled([
    startServers({ host: HOST, env, clientCommands: [consoleCommand] }),
    appExport,
  ]);

  async function tearDownServers() {
    appServer.close();
    await serversResult.value?.stop();
    runManageCommand('drop', env);
  }

  const setUpError = serversResult.reason ?? exportResult.reason;
  if (setUpError) {
    await tearDownServers();
    throw setUpError;
  }
  await waitForUrl(urls.CONSOLE_URL);
  return tearDownServers;
}
