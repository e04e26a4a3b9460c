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

function buildServerCommand(name, command, env) {
  return { name, command: `exec .venv/bin/${command}`, cwd: SERVER_DIRECTORY, env };
}

/** Starts `commands`, and stops all of them when one exits. `exited` resolves with whether all ended cleanly. */
function startProcesses(commands) {
  const processes = concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] });
  const exited = processes.result.then(
    () => true,
    () => false,
  );
  return { exited, kill: () => processes.commands.forEach((command) => command.kill('SIGTERM')) };
}

/**
 * Migrates and seeds the database, and starts the fakes, the API, `clientCommands`, the worker and the scheduler.
 * `env` holds PUBLIC_URL and FAKES_URL, whose ports are used. When one process exits, all are stopped.
 */
export async function startServers({ host, env, clientCommands, shouldReload = false }) {
  const buildUvicornCommand = (name, application, url) =>
    buildServerCommand(
      name,
      `uvicorn ${application} --host ${host} --port ${new URL(url).port} --log-level warning`,
      env,
    );

  runManageCommand('migrate', env);
  const groups = [
    startProcesses([
      buildUvicornCommand('fakes', '--factory dev.fakes.app:create_fakes_app', env.FAKES_URL),
      buildUvicornCommand('api', `dev.main:app ${shouldReload ? '--reload --reload-dir src' : ''}`, env.PUBLIC_URL),
      ...clientCommands,
    ]),
  ];

  async function stop() {
    groups.forEach((group) => group.kill());
    await Promise.all(groups.map((group) => group.exited));
  }

  try {
    await waitForUrl(env.FAKES_URL);
    runManageCommand('seed', env);
    // Started last: seeding backdates rows, which periodic tasks would find overdue before they are complete.
    const celeryCommand = 'celery --quiet -A dev.worker';
    groups.push(
      startProcesses([
        buildServerCommand('worker', `${celeryCommand} worker --concurrency 2 --without-mingle --without-gossip`, env),
        buildServerCommand('scheduler', `${celeryCommand} beat --scheduler celery.beat:Scheduler`, env),
      ]),
    );
    await waitForUrl(env.PUBLIC_URL);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop, exited: Promise.race(groups.map((group) => group.exited)) };
}
