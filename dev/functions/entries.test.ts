import { execFileSync } from 'node:child_process';

/** Runs a script in a Node process set up as the emulator sets up a worker. */
function printedBy(script: string) {
  const output = execFileSync(
    process.execPath,
    ['-r', 'tsx/cjs', '-r', './dev/functions/stayOffline.ts', '-e', script],
    {
      encoding: 'utf8',
      env: { K_SERVICE: 'worker', FIREBASE_EMULATOR_HUB: '127.0.0.1:0' },
    },
  );
  return JSON.parse(output);
}

test("a worker is left with nothing that sends Google's libraries to a metadata server", () => {
  const settings = printedBy('console.log(JSON.stringify(process.env))');
  expect(settings).not.toHaveProperty('K_SERVICE');
  expect(settings).toMatchObject({
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: '127.0.0.1:0',
  });
});

test('the production entry loads without its secrets, and gives each function only its own', () => {
  const functions = printedBy(`
    const entry = Object.entries(require('./functions/src/index.ts'));
    const secrets = ({ secretEnvironmentVariables }) => secretEnvironmentVariables.map(s => s.key);
    console.log(JSON.stringify(entry.map(([name, f]) => [name, secrets(f.__endpoint)])));
  `);
  expect(Object.fromEntries(functions)).toEqual({
    verifyPurchase: ['APP_STORE_KEY'],
    startPreview: [],
    deleteAccount: ['APPLE_SIGN_IN_KEY'],
  });
});
