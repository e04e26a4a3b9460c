import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { REPOSITORY_DIRECTORY, startServers } from './servers.mjs';

const PORTS = { api: 8000, fakes: 8001, console: 5173, app: 8081 };

function findLocalNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const entry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!entry) throw new Error('This machine has no IPv4 address on a local network, which --phone needs.');
  return entry.address;
}

function printSummary(publicHost, isForPhone) {
  const logins = JSON.parse(readFileSync(join(REPOSITORY_DIRECTORY, 'dev/logins.json'), 'utf8'));
  const rows = [
    ['App', isForPhone ? `exp://${publicHost}:${PORTS.app}` : `http://localhost:${PORTS.app}`],
    ['Staff console', `http://localhost:${PORTS.console}`],
    ['API', `http://${publicHost}:${PORTS.api}/api/v1`],
    ['Fakes and mail', `http://${publicHost}:${PORTS.fakes}`],
    ...Object.entries(logins).map(([role, { email, password }]) => [`Login: ${role}`, `${email}  ${password}`]),
  ];
  console.log(
    `\nOjaiki is running. Ctrl-C stops it.\n\n${rows.map(([name, value]) => `  ${name.padEnd(20)}${value}`).join('\n')}\n`,
  );
}

async function startDevelopment({ phone: isForPhone, 'dev-client': usesDevClient }) {
  const publicHost = isForPhone ? findLocalNetworkAddress() : 'localhost';
  const expoOptions = `${isForPhone ? '--lan' : '--localhost'} ${usesDevClient ? '--dev-client' : '--go'}`;
  const servers = await startServers({
    host: isForPhone ? '0.0.0.0' : '127.0.0.1',
    env: { PUBLIC_URL: `http://${publicHost}:${PORTS.api}`, FAKES_URL: `http://${publicHost}:${PORTS.fakes}` },
    shouldReload: true,
    clientCommands: [
      {
        name: 'console',
        command: `exec vite --port ${PORTS.console} --strictPort --logLevel warn`,
        cwd: join(REPOSITORY_DIRECTORY, 'apps/console'),
      },
      {
        name: 'app',
        command: `exec expo start --port ${PORTS.app} ${expoOptions}`,
        cwd: join(REPOSITORY_DIRECTORY, 'dev'),
        env: { EXPO_NO_DEPENDENCY_VALIDATION: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      },
    ],
  });
  printSummary(publicHost, isForPhone);
  process.exitCode = (await servers.exited) ? 0 : 1;
  await servers.stop();
}

const { values: options } = parseArgs({ options: { phone: { type: 'boolean' }, 'dev-client': { type: 'boolean' } } });
startDevelopment(options).catch((error) => {
  // A command that failed has already printed its own error.
  if (error.status === undefined) console.error(error.message);
  process.exit(1);
});
