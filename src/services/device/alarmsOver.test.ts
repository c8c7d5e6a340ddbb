import { alarmsOver } from './alarmsOver';

function phone(os, { has = [], gives = [], supported = true } = {}) {
  const allowed = new Set(has);
  const asked = [];
  const native = {
    supportsAlarms: async () => supported,
    allows: async right => allowed.has(right),
    async ask(right) {
      asked.push(right);
      if (gives.includes(right)) {
        allowed.add(right);
      }
    },
    openSettings: jest.fn(),
    schedule: jest.fn(async () => 'full'),
    postNotification: jest.fn(),
  };
  return { alarms: alarmsOver(native, os), native, asked };
}

const ALL = ['notifications', 'alarms', 'lockScreen'];

test.each([
  ['android', [], ALL, ['alarms', 'lockScreen'], 'granted'],
  ['android', [], ['alarms'], ['alarms', 'lockScreen'], 'granted'],
  ['android', [], ['notifications'], ['alarms'], 'denied'],
  ['android', ALL, [], [], 'granted'],
  ['ios', [], ['alarms'], ['alarms'], 'granted'],
  ['ios', ['notifications'], [], ['alarms'], 'denied'],
])(
  'on %s, a user who has allowed %j and will allow %j is asked for %j: alarms are %s',
  async (os, has, gives, questions, outcome) => {
    const { alarms, asked } = phone(os, { has, gives });
    expect(await alarms.askPermission('alarms')).toBe(outcome);
    expect(await alarms.permission('alarms')).toBe(outcome);
    expect(asked).toEqual(questions);
  },
);

test.each(['android', 'ios'])(
  'on %s, turning notifications off leaves alarms allowed, since nothing could say that they had gone',
  async os => {
    const { alarms } = phone(os, { has: ['alarms'] });
    expect(await alarms.permission('alarms')).toBe('granted');
    expect(await alarms.permission('notifications')).toBe('denied');
  },
);

test('an older iPhone has no alarms, but has notifications', async () => {
  const { alarms, asked } = phone('ios', { gives: ALL, supported: false });
  expect(await alarms.askPermission('alarms')).toBe('unsupported');
  expect(await alarms.askPermission('notifications')).toBe('granted');
  expect(asked).toEqual(['notifications']);
});

test.each([
  [[], 'alarms'],
  [['alarms'], 'notifications'],
])('with %j allowed, Settings opens at %s', async (has, page) => {
  const { alarms, native } = phone('android', { has });
  await alarms.openSettings();
  expect(native.openSettings.mock.calls).toEqual([[page]]);
});

test("the phone is given the shift's wall-clock start, and its answer is passed on", async () => {
  const { alarms, native } = phone('ios');
  const outcome = await alarms.schedule({
    id: 'wake-1',
    kind: 'wake',
    title: 'Wake up',
    fireAt: 1,
    date: '2027-03-10',
    start: '00:30',
    minutesBefore: 90,
  });
  expect(native.schedule.mock.calls).toEqual([
    ['wake-1', 'Wake up', '2027-03-10T00:30', 90],
  ]);
  expect(outcome).toBe('full');
});

test.each([
  [ALL, undefined, [['paid', 'Rent', 'Paid', 0]]],
  [ALL, 5000, [['paid', 'Rent', 'Paid', 5000]]],
  [[], 5000, []],
])(
  'with %j allowed, a notification for %s posts %j',
  async (has, at, posted) => {
    const { alarms, native, asked } = phone('android', { has });
    await alarms.notify({ id: 'paid', title: 'Rent', body: 'Paid', at });
    expect(native.postNotification.mock.calls).toEqual(posted);
    expect(asked).toEqual([]);
  },
);
