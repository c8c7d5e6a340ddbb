import { freshId, put } from '../../src/domain/records/changes';
import { liveInTable } from '../../src/domain/records/tables';
import { rotaIn } from '../../src/domain/shifts/rota';
import { applied, early } from './records';

export function aKnownRange(personId, from, to) {
  return put('knownRanges', { id: freshId(), personId, from, to });
}

/** A pattern of one duty. `cycle` has an "x" for each day worked, as in "xx--". */
export function aCycle(personId, cycle, startDate, options = {}) {
  const { duty = early, ...fields } = options;
  const mask = [...cycle].map(mark => mark === 'x');
  return put('patterns', {
    id: freshId(),
    personId,
    cycleDays: mask.length,
    startDate,
    startOffset: 0,
    duties: [{ key: freshId(), mask, templateShift: duty }],
    ...fields,
  });
}

/** The user and every person in the changes. */
export function comparing(changes, fields = {}) {
  const records = applied(changes);
  const party = [null, ...liveInTable(records.people)].map(person => ({
    person,
    rota: rotaIn(records, person?.id ?? null),
  }));
  return { party, today: '2027-03-10', weekStart: 1, clock: 24, ...fields };
}
