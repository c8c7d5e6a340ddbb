import type { Change, Entry } from '../../../types/records';
import { ONLY } from '../../../types/records/kind';
import type { PayRule } from '../../../types/records/pay';
import type { SyncLink } from '../../../types/records/sync';
import type {
  ClockReading,
  SyncAnswer,
  SyncQuestion,
  SyncUpdate,
} from '../../../types/sync';
import { addDays } from '../../days';
import { paydaysBetween } from '../../paydays/paydays';
import { freshId, put } from '../../records/changes';
import {
  entriesOf,
  isLive,
  liveById,
  storedVersion,
  withEntries,
} from '../../records/tables';
import { measured, trueTime } from '../clock';
import { restamped, SYNCED_KINDS } from '../documents';
import { tiesToAccount } from '../leaving';
import { queuing } from '../outbox';
import { userEntries } from '../writes';
import type { Copy, Meeting } from './meeting';
import { moneyCopies } from './moneyCopies';
import { outdatedImports } from './outdatedImports';
import { namesakesRenamed, peopleCopies } from './peopleCopies';
import { rotaCopies } from './rotaCopies';

export type Answers = Partial<Record<SyncQuestion['about'], SyncAnswer>>;

/** Automatic writes count up from 1. They are not times, so no clock error applies. */
const FIRST_REAL_STAMP = 1e6;

function payQuestions({ device, account, today }: Meeting): SyncQuestion[] {
  const here = liveById(device.paySchedule);
  const there = liveById(account.paySchedule);
  if (!here || !there) {
    return [];
  }
  const paydays = (rule: PayRule, years: number) =>
    paydaysBetween(rule, today, addDays(today, years * 366));
  // The account's list is the longer, so that each of the device's paydays has a counterpart.
  const [own, accounts] = [paydays(here, 1), paydays(there, 2)];
  const differing = own.findIndex((day, index) => day !== accounts[index]);
  return differing < 0
    ? []
    : [
        {
          about: 'paySchedule',
          device: { rule: here, payday: own[differing]! },
          account: { rule: there, payday: accounts[differing]! },
        },
      ];
}

function copiesIn(meeting: Meeting): Copy[] {
  return [
    ...peopleCopies(meeting),
    ...moneyCopies(meeting),
    ...rotaCopies(meeting, null),
  ];
}

export function questionsOf(meeting: Meeting): SyncQuestion[] {
  const names = [...new Set(copiesIn(meeting).map(({ name }) => name))];
  return names.length > 0
    ? [...payQuestions(meeting), { about: 'copies', names }]
    : payQuestions(meeting);
}

function chosenChanges(
  meeting: Meeting,
  { paySchedule, copies = 'both' }: Answers,
): Change[] {
  const schedule =
    paySchedule === 'device' && liveById(meeting.device.paySchedule);
  return [
    ...(schedule ? [put('paySchedule', schedule)] : []),
    ...(copies === 'both'
      ? []
      : copiesIn(meeting).flatMap(({ keeping }) => keeping[copies])),
  ];
}

/**
 * What the device adds to the account, restamped for its clock's error. The
 * account's only record of a kind stands: its sender id, its pay schedule.
 */
function contributed(
  { device, account }: Meeting,
  { checkedAt }: SyncLink,
  error: number,
): Entry[] {
  return entriesOf(device, SYNCED_KINDS)
    .filter(({ record }) => isLive(record))
    .flatMap(entry => {
      const { id, updatedAt } = entry.record;
      const stamp =
        updatedAt < FIRST_REAL_STAMP
          ? updatedAt
          : trueTime(updatedAt, error, FIRST_REAL_STAMP, checkedAt);
      const rival = storedVersion(account, entry);
      const basedOn = rival?.updatedAt ?? 0;
      const wins =
        id === ONLY ? !rival || !isLive(rival) : stamp > basedOn || !rival;
      return wins
        ? [
            restamped(entry, Math.max(stamp, basedOn + 1)),
            queuing(entry, { updatedAt: checkedAt, basedOn, checkedAt: 0 }),
          ]
        : [];
    });
}

/** The first merge, as one save. It deletes from the account only what an answer or a newer rota code replaces. */
export function joined(
  meeting: Meeting,
  answers: Answers,
  uid: string,
  reading: ClockReading,
): SyncUpdate {
  const { device, account } = meeting;
  const offsetInUse = liveById(device.syncLink)?.clockOffset ?? 0;
  const clock = measured(reading, offsetInUse);
  const link: SyncLink = {
    ...clock,
    id: ONLY,
    updatedAt: clock.checkedAt,
    uid,
    deviceId: freshId(),
    signedIn: true,
  };
  const removed = tiesToAccount(device);
  const entries: Entry[] = [
    { kind: 'syncLink', record: link },
    ...entriesOf(account, [...SYNCED_KINDS, 'syncCursors']),
    ...contributed(meeting, link, clock.clockOffset - offsetInUse),
  ];
  const chosen = userEntries(
    withEntries(device, entries, removed),
    [
      ...outdatedImports(meeting),
      ...namesakesRenamed(meeting),
      ...chosenChanges(meeting, answers),
    ],
    reading.answeredAt,
  );
  return { entries: [...entries, ...chosen], removed };
}
