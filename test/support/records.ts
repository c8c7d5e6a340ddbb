import { freshId, put, stamped } from '../../src/domain/records/changes';
import { NO_RECORDS, withEntries } from '../../src/domain/records/tables';

/** The records after the changes, as the store would hold them. */
export function applied(changes, records = NO_RECORDS) {
  return withEntries(records, stamped(records, changes, 1));
}

export const early = {
  dutyName: 'Ward A',
  type: 'early',
  start: '07:00',
  end: '15:00',
  midnights: 0,
};
export const night = {
  dutyName: 'ICU',
  type: 'night',
  start: '19:30',
  end: '08:00',
  midnights: 1,
};
export const leave = { dutyName: 'Leave', type: 'off', midnights: 0 };

export function aShift(date, duty = early, personId = null) {
  return put('shifts', { id: freshId(), personId, date, ...duty });
}

export function aPerson(id, fields = {}) {
  return put('people', { id, name: id, colour: 0, addedAt: 1, ...fields });
}
