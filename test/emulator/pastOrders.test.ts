import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { HOST, PROJECT_ID } from '../../dev/emulators/addresses';
import { keepGoogleOffline } from '../../dev/emulators/offline';
import { call, shop } from './support/callables';
import { closeApps, ports, signedOutApp } from './support/users';

// The script under test loads Google's server libraries, and inherits these settings.
keepGoogleOffline(`${HOST}:${ports.hub}`);
process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;

const folder = mkdtempSync(path.join(tmpdir(), 'sales-'));
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(closeApps);

async function load(...orders: string[][]) {
  const file = path.join(folder, 'report.csv');
  const rows = [
    'Order Number,Financial Status,Charged Amount,Package ID,Product Type',
    ...orders.map(order => `${order},com.rotapenny.app,subscription`),
  ];
  writeFileSync(file, rows.join('\n'));
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'orders:load', '--', '--project', PROJECT_ID, file],
    { env: process.env },
  );
  return stdout.trim();
}

async function longLapsed() {
  const { receipt } = await shop.sell({
    store: 'google',
    product: 'subscription',
    payments: ['trial'],
    lapsed: true,
  });
  return {
    orderId: receipt.orderId,
    verify: () => call(signedOutApp(), 'verifyPurchase', receipt),
  };
}

test('loaded orders decide for subscribers whom Google has forgotten', async () => {
  const paid = await longLapsed();
  const trial = await longLapsed();
  const refunded = await longLapsed();
  expect(await paid.verify()).toEqual({ premium: false, reason: 'unverified' });

  // The later month first: its refund must outlast the charge.
  await load([refunded.orderId, 'Refund', '-0.99']);
  expect(
    await load(
      [paid.orderId, 'Charged', '0.00'],
      [`${paid.orderId}..0`, 'Charged', '0.99'],
      [trial.orderId, 'Charged', '0.00'],
      [refunded.orderId, 'Charged', '0.99'],
    ),
  ).toBe('Charges: 2. Refunds: 0.');

  expect(await paid.verify()).toEqual({ premium: true, source: 'legacy' });
  expect(await trial.verify()).toMatchObject({ reason: 'unverified' });
  expect(await refunded.verify()).toMatchObject({ reason: 'refunded' });
});

test('a report with one bad row loads nothing', async () => {
  const { orderId, verify } = await longLapsed();
  await expect(
    load([orderId, 'Charged', '0.99'], ['12345', 'Charged', '0.99']),
  ).rejects.toThrow('Row 3: "12345" is not an order number.');
  expect(await verify()).toMatchObject({ reason: 'unverified' });
});
