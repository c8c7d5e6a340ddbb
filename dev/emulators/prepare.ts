import { build } from 'esbuild';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import deployed from '../../firebase.json';
import { HOST, type EmulatorPorts } from './addresses';

function writeJson(file: string, value: unknown): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(value, null, 2));
}

/** Checked before anything is written, since a running set keeps its files in the same folder. */
export async function requireFreePorts(ports: EmulatorPorts): Promise<void> {
  for (const port of Object.values(ports)) {
    const server = createServer().listen(port, HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} is taken. Choose another EMULATOR_PORT.`);
    });
    await once(server.close(), 'close');
  }
}

/** The project as it is deployed, but on our ports and with the dev entry for functions. */
export function writeProject(folder: string, ports: EmulatorPorts): void {
  const at = (port: number) => ({ host: HOST, port });
  writeJson(path.join(folder, 'firebase.json'), {
    firestore: { rules: path.resolve(deployed.firestore.rules) },
    functions: { source: 'functions', runtime: deployed.functions.runtime },
    emulators: {
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: ports.websocket },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
    },
  });
}

export async function bundleFunctions(folder: string): Promise<void> {
  // With no dependencies listed, the worker loads none of Google's code before our entry.
  writeJson(path.join(folder, 'functions/package.json'), { main: 'index.js' });
  await build({
    entryPoints: ['dev/functions/index.ts'],
    outfile: path.join(folder, 'functions/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
}

/** Settings under which the Firebase CLI has no login, and asks nobody for news or updates. */
export function quietCli(folder: string, ports: EmulatorPorts) {
  const settings = path.join(folder, 'settings');
  writeJson(path.join(settings, 'configstore/firebase-tools.json'), {
    usage: false,
    motd: { fetched: Date.now() },
  });
  return {
    XDG_CONFIG_HOME: settings,
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // It would otherwise announce itself to whatever listens on port 40001.
    VSCODE_WEBHOOK_PORT: String(ports.hub),
    // The functions are listed through a file, not a server on a random port.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: folder,
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}
