import {
  launchStore,
  memoryStorage,
  settled,
} from '../../../test/support/services';
import { liveById } from '../../domain/records/tables';
import { readRotaCode } from '../../domain/rotaCode/read';
import { sendRota } from './sharing';

const week = { from: '2027-03-08', to: '2027-03-14', shifts: [] };
const sendCode = () => sendRota(week, { name: '', showTimes: false }, 'code');

test('after a restart I am the same sender, and my times stay hidden', async () => {
  const senders = [];
  const services = {
    storage: memoryStorage(),
    sharing: {
      shareText: async text => senders.push(readRotaCode(text).value.sender),
    },
  };
  await (await launchStore(services)).dispatch(sendCode());
  await settled();

  const restarted = await launchStore(services);
  const sharer = liveById(restarted.getState().records.sharer);
  await restarted.dispatch(sendCode());
  expect(sharer.showTimes).toBe(false);
  expect(senders).toEqual([sharer.sender, sharer.sender]);
});

test('a share sheet that fails is reported', async () => {
  const store = await launchStore({
    sharing: { shareText: () => Promise.reject(new Error('No activity')) },
  });
  expect(await store.dispatch(sendCode())).toMatch(/wasn’t sent/);
});
