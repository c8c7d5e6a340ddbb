/** What each stand-in can be told to do. The first outcome is its default. */
export const STAND_INS = {
  store: {
    label: 'App store',
    outcomes: {
      open: 'Sells Premium',
      unreachable: 'Cannot be reached',
      restricted: 'Does not allow purchases',
      none: 'No billing, as on Android (reload the app)',
    },
  },
  purchase: {
    label: 'Buying',
    outcomes: {
      purchased: 'Goes through',
      pending: 'Waits for approval',
      cancelled: 'Is cancelled',
      failed: 'Fails',
    },
  },
  restore: {
    label: 'Restoring',
    outcomes: {
      nothing: 'Finds nothing new',
      premium: 'Finds Premium',
      subscription: 'Finds a paid subscription',
      trial: 'Finds only a trial',
      cancelled: 'Is cancelled',
      failed: 'Fails',
    },
  },
  owns: {
    label: 'The store account owns',
    outcomes: {
      nothing: 'Nothing',
      premium: 'Premium (approves a waiting purchase)',
      subscription: 'A paid subscription',
      trial: 'Only a trial',
    },
  },
  verifier: {
    label: 'Receipts are',
    outcomes: {
      honest: 'Judged as they are',
      refunded: 'Refunded',
      pending: 'Pending',
      unverified: 'Not genuine',
      outage: 'Unanswered (an outage)',
    },
  },
  alarms: {
    label: 'Alarms are',
    outcomes: {
      allows: 'Allowed',
      denies: 'Denied permission',
      refuses: 'Refused by the system',
      unsupported: 'Not supported',
    },
  },
  alarmRoom: {
    label: 'The device holds',
    outcomes: { plenty: 'Plenty of alarms', two: 'Only two alarms' },
  },
  notifications: {
    label: 'Notifications are',
    outcomes: { on: 'Allowed', off: 'Off' },
  },
  ad: {
    label: 'The ad slot',
    outcomes: { none: 'Is empty', sample: 'Shows a sample ad' },
  },
};

export type Outcomes = {
  [Name in keyof typeof STAND_INS]: keyof (typeof STAND_INS)[Name]['outcomes'];
};

export const OUTCOMES_KEY = 'stand-ins';

const DEFAULTS = Object.fromEntries(
  Object.entries(STAND_INS).map(([name, standIn]) => [
    name,
    Object.keys(standIn.outcomes)[0],
  ]),
);

export function outcomes(): Outcomes {
  return {
    ...DEFAULTS,
    ...JSON.parse(localStorage.getItem(OUTCOMES_KEY) ?? '{}'),
  };
}

export function pickOutcomes(picked: Partial<Outcomes>) {
  localStorage.setItem(
    OUTCOMES_KEY,
    JSON.stringify({ ...outcomes(), ...picked }),
  );
}

/** Hears of outcomes picked in another window. */
export function onOutcomesPicked(listener: () => void): () => void {
  const hear = ({ key }: StorageEvent) => key === OUTCOMES_KEY && listener();
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}
