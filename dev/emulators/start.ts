// npm run emulators -- [--only auth,firestore] ['a shell command']
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { startTestStore } from '../testStore/server';
import { emulatorPorts, HOST, PROJECT_ID } from './addresses';
import { keepGoogleOffline } from './offline';
import {
  bundleFunctions,
  quietCli,
  requireFreePorts,
  writeProject,
} from './prepare';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { only: { type: 'string', default: 'auth,firestore,functions' } },
});
const command = positionals.join(' ');
const ports = emulatorPorts(process.env.EMULATOR_PORT);
const folder = path.resolve('.cache/emulators', String(ports.auth));
const log = path.join(folder, 'emulators.log');
const hub = `${HOST}:${ports.hub}`;

const interrupted = new Promise<'interrupted'>(resolve => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => resolve('interrupted'));
  }
});

/** Children lead their own process groups: the CLI leaves Java running if it gets Ctrl-C twice. */
async function stop(child: ChildProcess, reach: 'itself' | 'its group') {
  if (child.pid && child.exitCode === null && child.signalCode === null) {
    process.kill(reach === 'itself' ? child.pid : -child.pid, 'SIGINT');
    await once(child, 'exit');
  }
}

function startCli() {
  writeFileSync(log, '');
  const cli = spawn(
    'firebase',
    ['emulators:start', '--project', PROJECT_ID, '--only', values.only],
    {
      cwd: folder,
      env: { ...process.env, ...quietCli(folder, ports) },
      stdio: ['ignore', 'pipe', 'inherit'],
      detached: true,
    },
  );
  const ready = new Promise<'ready'>((resolve, reject) => {
    const fail = () => reject(new Error(readFileSync(log, 'utf8')));
    createInterface(cli.stdout).on('line', line => {
      appendFileSync(log, `${line}\n`);
      if (line.includes('Failed to load function')) {
        fail();
      } else if (line.includes('All emulators ready')) {
        resolve('ready');
      }
    });
    cli.on('close', fail);
    cli.on('error', () =>
      reject(new Error('The Firebase CLI (`firebase`) is not on PATH.')),
    );
  });
  return { cli, ready };
}

async function runCommand(): Promise<number> {
  const job = spawn(command, {
    env: {
      ...process.env,
      FIREBASE_EMULATOR_HUB: hub,
      FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
      FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    },
    shell: true,
    // Vite stops when its input closes, so it gets a pipe that stays open.
    stdio: ['pipe', 'inherit', 'inherit'],
    detached: true,
  });
  await Promise.race([once(job, 'exit'), interrupted]);
  await stop(job, 'its group');
  return job.exitCode ?? 130;
}

async function main(): Promise<number> {
  keepGoogleOffline(hub);
  await requireFreePorts(ports);
  writeProject(folder, ports);
  if (values.only.includes('functions')) {
    await bundleFunctions(folder);
    process.env.TEST_STORE_ROOT = await startTestStore(ports.testStore);
  }

  console.log(`Starting emulators: ${values.only}`);
  const { cli, ready } = startCli();
  try {
    if ((await Promise.race([ready, interrupted])) === 'interrupted') {
      return 130;
    }
    console.log(`Emulators ready. Logs are in ${path.relative('.', folder)}`);
    if (command) {
      return await runCommand();
    }
    await Promise.race([once(cli, 'exit'), interrupted]);
    return cli.exitCode ?? 0;
  } finally {
    await stop(cli, 'itself');
  }
}

main().then(process.exit, (error: Error) => {
  console.error(`The emulators did not start.\n${error.message}`);
  process.exit(1);
});
