import type { Day } from '../../types/days';
import type { Due, Ledger } from '../../types/money';
import { addDays, laterOf } from '../days';
import { ALL_TIME, slotFrom } from './dueDates';
import { duesAndSkipsIn, lastPaidDate } from './ledger';

const COMING_DATES = 24;

interface Timeline {
  overdue: Due[];
  /** Skipped dates keep their place here, and in `past`. */
  coming: Due[];
  /** Latest first, with anything paid in advance. */
  past: Due[];
}

/** One bill's whole past, and its next two dozen due dates. */
export function timelineOf(ledger: Ledger, today: Day): Timeline {
  let to = today;
  for (let turn = 0; turn < COMING_DATES; turn++) {
    to = slotFrom(ledger.bill, addDays(to, 1))?.date ?? to;
  }
  const dues = duesAndSkipsIn(ledger, {
    ...ALL_TIME,
    to: laterOf(to, lastPaidDate(ledger)),
  });
  const timeline: Timeline = { overdue: [], coming: [], past: [] };
  for (const due of dues) {
    if (due.status !== 'paid' && due.date >= today) {
      timeline.coming.push(due);
    } else if (due.status === 'unpaid') {
      timeline.overdue.push(due);
    } else {
      timeline.past.unshift(due);
    }
  }
  return timeline;
}
