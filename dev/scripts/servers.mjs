import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import concurrently from 'concurrently';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const SERVER_DIRECTORY = join(REPOSITORY_DIRECTORY, 'server');
const PYTHON_PATH = join(SERVER_DIRECTORY, '.venv/bin/python');
const STARTUP_TIMEOUT_MS = 180_000;

/** Runs a command of server/dev/manage.py. */
export function runManageCommand(commandName, env) {
  if (!existsSync(PYTHON_PATH)) throw new Error(`${PYTHON_PATH} does not exist; run the README's install command.`);
  execFileSync(PYTHON_PATH, ['-m', 'dev.manage', commandName], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
}

export async function waitForUrl(url) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))) {
    if (Date.now() > deadline) throw new Error(`url=${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
    await sleep(200);
  }
}

/** The commands of the fake providers, the API, the worker and the scheduler. */
export function buildServerCommands({ host, apiPort, fakesPort, env, reload = false }) {
  const commands = {
    fakes: `uvicorn --factory dev.fakes.app:create_fakes_app --host ${host} --port ${fakesPort} --log-level warning`,
    api: `uvicorn dev.main:app --host ${host} --port ${apiPort} ${reload ? '--reload --reload-dir src' : ''}`,
    worker: 'celery --quiet -A dev.worker worker --concurrency 2 --without-mingle --without-gossip',
    scheduler: `celery --quiet -A dev.worker beat --scheduler celery.beat:Scheduler`,
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command: `exec .venv/bin/${command}`,
    cwd: SERVER_DIRECTORY,
    env,
  }));
}

/** Starts `commands`, and stops all of them when one exits. `exited` resolves with whether all ended cleanly. */
export function startProcesses(commands) {
  const processes = concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] });
  const exited = processes.result.then(
    () => true,
    () => false,
  );
  function stop() {
    processes.commands.forEach((command) => command.kill('SIGTERM'));
    return exited;
  }
  return { exited, stop };
}
