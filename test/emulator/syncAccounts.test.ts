import { randomUUID } from 'node:crypto';
import { drop, put } from '../../src/domain/records/changes';
import { restoreChanges } from '../../src/domain/backup/backup';
import { entriesOf } from '../../src/domain/records/tables';
import { commitRestore } from '../../src/store/commit';
import {
  selectOutboxSize,
  selectSyncedUid,
  selectSyncQuestion,
} from '../../src/store/selectors/sync';
import { syncAnswered } from '../../src/store/slices/sync';
import { forgetAccount, leaveAccount } from '../../src/store/thunks/sync';
import { ONLY } from '../../src/types/records/kind';
import { aBill, easterPay } from '../support/money';
import { aPerson } from '../support/records';
import { call } from './support/callables';
import { aDevice, closeDevices, inStep, twoDevices } from './support/devices';
import { signedInApp } from './support/users';

const idsInCloud = async device =>
  (await device.cloud.list('people', 100)).map(({ id }) => id).sort();

afterEach(closeDevices);

test('a new phone asks about its pay schedule and copies, then merges', async () => {
  const user = randomUUID();
  const old = await aDevice([
    put('sharer', { id: ONLY, sender: 'first' }),
    easterPay,
    aBill('Rent', '2040-03-01'),
    aPerson('Partner'),
  ]);
  await old.signIn(user);
  const fresh = await aDevice([
    put('sharer', { id: ONLY, sender: 'second' }),
    put('paySchedule', { ...easterPay.record, frequency: 'weekly' }),
    aBill('copy', '2040-03-01', { name: 'rent' }),
    aPerson('Sister'),
  ]);

  await fresh.signIn(user, 'asking');
  expect(fresh.select(selectSyncQuestion).about).toBe('paySchedule');
  fresh.run(syncAnswered('device'));
  await fresh.reaches('asking');
  expect(fresh.select(selectSyncQuestion).names).toEqual(['rent']);
  expect(await idsInCloud(fresh)).toEqual(['Partner']);
  fresh.run(syncAnswered('account'));

  await inStep(old, fresh);
  expect(old.names()).toEqual(['Partner', 'Sister']);
  expect(old.names('bills')).toEqual(['Rent']);
  expect(old.live('paySchedule')).toMatchObject([{ frequency: 'weekly' }]);
  expect(fresh.live('sharer')).toMatchObject([{ sender: 'first' }]);
});

test.each([
  ['both', ['Partner', 'Sister']],
  ['account', []],
])('somebody else is asked before any upload (%s)', async (answer, kept) => {
  const user = randomUUID();
  const phone = await aDevice([aPerson('Partner'), aPerson('Secret')]);
  await phone.signIn(user);
  const firstAccount = { cloud: phone.cloud };
  await phone.run(leaveAccount('keep'));
  phone.edit(aPerson('Sister'), drop('people', aPerson('Secret').record));

  await phone.signIn(randomUUID(), 'asking');
  expect(phone.select(selectSyncQuestion)).toEqual({ about: 'otherAccount' });
  expect(phone.select(selectOutboxSize)).toBe(2);
  expect(await idsInCloud(phone)).toEqual([]);

  phone.run(syncAnswered(answer));
  await phone.reaches('synced');
  expect(phone.names()).toEqual(kept);
  expect(await idsInCloud(phone)).toEqual(kept);
  expect(await idsInCloud(firstAccount)).toEqual(['Partner', 'Secret']);
});

test('edits made while signed out wait for their own account', async () => {
  const { user, phone, tablet } = await twoDevices([aPerson('Partner')]);
  await phone.run(leaveAccount('keep'));
  expect(phone.select(selectSyncedUid)).toBeUndefined();
  phone.edit(aPerson('Sister'));
  await phone.signIn(randomUUID(), 'asking');
  await phone.run(leaveAccount('keep'));

  await phone.signIn(user);
  await inStep(phone, tablet);
  expect(tablet.names()).toEqual(['Partner', 'Sister']);
  expect(phone.select(selectSyncedUid)).toBe(tablet.cloud.uid);
});

test('a restore while signed out takes nothing from the account', async () => {
  const { user, phone, tablet } = await twoDevices([aPerson('p')]);
  const records = () => phone.store.getState().records;
  const backup = entriesOf(records(), ['people']);
  phone.edit(aPerson('p', { name: 'Partner' }), aPerson('Sister'));
  await inStep(phone, tablet);
  await phone.run(leaveAccount('keep'));
  phone.run(commitRestore(restoreChanges(records(), backup)));
  expect(phone.names()).toEqual(['p']);

  await phone.signIn(user);
  await inStep(phone, tablet);
  expect(tablet.names()).toEqual(['Partner', 'Sister']);
});

test('a pay schedule set while a question waits is asked about too', async () => {
  const user = randomUUID();
  const old = await aDevice([easterPay, aBill('Rent', '2040-03-01')]);
  await old.signIn(user);
  const fresh = await aDevice([aBill('copy', '2040-03-01', { name: 'Rent' })]);
  await fresh.signIn(user, 'asking');
  fresh.edit(put('paySchedule', { ...easterPay.record, frequency: 'weekly' }));
  fresh.run(syncAnswered('account'));
  await fresh.reaches('asking');
  expect(fresh.select(selectSyncQuestion).about).toBe('paySchedule');
});

test('clearing the device erases its text and deletes nothing from the cloud', async () => {
  const user = randomUUID();
  const phone = await aDevice([aPerson('p', { name: 'Partner' })]);
  await phone.signIn(user);
  await phone.run(leaveAccount('clear'));
  expect(phone.storedText()).not.toContain('Partner');
  expect(phone.storedText()).not.toContain(phone.cloud.uid);

  await phone.kill();
  await phone.signIn(user);
  expect(phone.names()).toEqual(['Partner']);
});

test('after an account is deleted, the next one gets what was kept, unasked', async () => {
  const phone = await aDevice([aPerson('Partner')]);
  await phone.signIn(randomUUID());
  await phone.run(forgetAccount('keep'));
  await phone.kill();
  expect(phone.storedText()).not.toContain(phone.cloud.uid);
  await phone.signIn(randomUUID());
  expect(await idsInCloud(phone)).toEqual(['Partner']);
});

test('an account deleted on another device is no longer called synced', async () => {
  const { user, tablet } = await twoDevices([aPerson('Partner')]);
  await call(await signedInApp('google.com', user), 'deleteAccount', {});
  await tablet.reaches('notSynced');
  expect(tablet.names()).toEqual(['Partner']);
});
