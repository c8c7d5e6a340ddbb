import type { Change } from '../../../types/records';
import type { Person } from '../../../types/records/rota';
import type { Rota } from '../../../types/rota';
import { removalOf, unusedName } from '../../people/people';
import { put, stamped } from '../../records/changes';
import {
  liveInTable,
  liveOnShelf,
  NO_RECORDS,
  storedVersion,
  withEntries,
} from '../../records/tables';
import { rotaIn } from '../../shifts/rota';
import { isSameName } from '../../words';
import { lacks, pairsIn, type Copy, type Meeting } from './meeting';
import { rotaCopies } from './rotaCopies';

/**
 * The same rota as somebody else's. A record never changes hands, so each gets
 * a new id, in a way that keeps true the ids that are made from others.
 */
function handedTo(personId: string, rota: Rota): Change[] {
  const owner = `${rota.personId}_`;
  const renewed = (id: string) =>
    id.startsWith(owner) ? `${personId}_${id.slice(owner.length)}` : `m${id}`;
  const moved = <R extends { id: string; seriesId?: string }>(record: R) => ({
    ...record,
    ...(record.seriesId && { seriesId: renewed(record.seriesId) }),
    id: renewed(record.id),
    personId,
  });
  return [
    ...liveOnShelf(rota.shifts).map(shift => put('shifts', moved(shift))),
    ...liveOnShelf(rota.patterns).map(part => put('patterns', moved(part))),
    ...liveOnShelf(rota.gaps).map(gap => put('patternGaps', moved(gap))),
    ...liveOnShelf(rota.known).map(range => put('knownRanges', moved(range))),
  ];
}

/** The account's person goes on with both rotas. The choice is of the shifts that both have. */
function personCopy(meeting: Meeting, copy: Person, kept: Person): Copy {
  const { device, account } = meeting;
  const rota = rotaIn(device, copy.id);
  const handed = handedTo(kept.id, rota);
  const asKept = withEntries(NO_RECORDS, stamped(NO_RECORDS, handed, 0));
  const doubles = rotaCopies({ ...meeting, device: asKept }, kept.id);
  const { id, addedAt, colour } = kept;
  return {
    name: copy.name,
    keeping: {
      account: [
        ...removalOf(copy, rota),
        put('people', { ...copy, ...kept }),
        ...handed.filter(change => !storedVersion(account, change)),
        ...doubles.flatMap(({ keeping }) => keeping.account),
      ],
      device: [
        ...removalOf(copy, rota),
        put('people', { ...kept, ...copy, id, addedAt, colour }),
        ...handed,
        ...doubles.flatMap(({ keeping }) => keeping.device),
      ],
    },
  };
}

function isSamePerson(a: Person, b: Person): boolean {
  return a.sourceCode && b.sourceCode
    ? a.sourceCode === b.sourceCode
    : isSameName(a.name, b.name);
}

export function peopleCopies(meeting: Meeting): Copy[] {
  return pairsIn(meeting, 'people', isSamePerson).map(([copy, kept]) =>
    personCopy(meeting, copy, kept),
  );
}

/** Two people with one name could not be told apart, so the device's becomes "Sam 2". */
export function namesakesRenamed({ device, account }: Meeting): Change[] {
  const [own, accounts] = [
    liveInTable(device.people),
    liveInTable(account.people),
  ];
  return own
    .filter(lacks(account, 'people'))
    .filter(({ name }) => accounts.some(it => isSameName(it.name, name)))
    .map(person =>
      put('people', {
        ...person,
        name: unusedName([...own, ...accounts], person.name),
      }),
    );
}
