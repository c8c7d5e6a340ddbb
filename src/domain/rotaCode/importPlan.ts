import type { Day } from '../../types/days';
import type { Change, Records } from '../../types/records';
import type { Draft } from '../../types/records/kind';
import type { KnownRange, Person } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import { addDays, isWithin, monthOf, yearOf } from '../days';
import { isKnown, rangesReaching } from '../people/known';
import { cutName, namesakeOf, newPerson, unusedName } from '../people/people';
import { put } from '../records/changes';
import { liveById, liveInTable } from '../records/tables';
import { isIdenticalDuty, missingFrom } from '../shifts/duty';
import { holdRestDays } from '../shifts/edits';
import { rotaIn } from '../shifts/rota';
import type { RotaCode } from './format';
import { changesFor, replacementsBy, type Replacement } from './replacement';

const NAMELESS = 'Friend';

/** What the user decides about a sender whom the app has not met. */
export interface NewSenderChoice {
  /** The person already here whose codes these are. */
  attachTo?: string;
  name?: string;
}

export interface ImportPlan {
  /** As they will be afterwards. */
  person: Draft<Person>;
  sender: 'known' | 'attached' | 'new';
  isOwnCode: boolean;
  /** When a later code for some of these days was sent, if one has been imported. */
  newerSentAt?: number;
  /** The days already here that will read differently. */
  differences: Replacement[];
  /** The days with shifts that had not been shared before. */
  arrivals: Replacement[];
  /** The days on which something done by hand will be lost. */
  handEdits: Day[];
  /** Empty when the code has been imported already. */
  changes: Change[];
}

/** The sender's own name for themselves, on one line and short enough to store. */
export function suggestedName(code: RotaCode): string {
  const oneLine = (code.name ?? '').replace(/\s+/g, ' ').trim();
  return cutName(oneLine) || NAMELESS;
}

/** The first guess at a new sender: the person whom the user came from, or else one of that name. */
export function likelyChoice(
  code: RotaCode | undefined,
  people: readonly Person[],
  { personId, name = '' }: { personId?: string; name?: string } = {},
): NewSenderChoice {
  return {
    attachTo: personId ?? namesakeOf(people, name || code?.name)?.id,
    name: cutName(name) || undefined,
  };
}

/** The same on every device, so that one sender never becomes two people. */
function personIdFor(sender: string): string {
  return `${sender.replace(/[^\w-]/g, '-')}-sender`;
}

function recipientOf(
  code: RotaCode,
  people: readonly Person[],
  choice: NewSenderChoice,
  now: number,
): Pick<ImportPlan, 'person' | 'sender'> {
  const sourceCode = code.sender;
  const id = personIdFor(sourceCode);
  const known =
    people.find(person => person.sourceCode === sourceCode) ??
    people.find(person => person.id === id);
  if (known) {
    return { sender: 'known', person: known };
  }
  const chosen = people.find(person => person.id === choice.attachTo);
  const name = unusedName(people, choice.name?.trim() || suggestedName(code));
  return chosen
    ? { sender: 'attached', person: { ...chosen, sourceCode } }
    : {
        sender: 'new',
        person: { ...newPerson(people, name, now), id, sourceCode },
      };
}

/** The codes imported before that cover a day. */
function codesCovering(rota: Rota, day: Day): KnownRange[] {
  return rangesReaching(rota, yearOf(day)).filter(
    range => range.sentAt !== undefined && isWithin(day, range),
  );
}

/** A night that is taken away may have come as the lead-in of a code for later days. */
function codesOverruledBy(rota: Rota, { date, before, after }: Replacement) {
  const lastDays = missingFrom(after, before)
    .filter(shift => shift.imported)
    .map(shift => addDays(date, shift.midnights));
  return [date, ...lastDays].flatMap(day => codesCovering(rota, day));
}

function readsDifferently({ before, after }: Replacement): boolean {
  return (
    before.length !== after.length ||
    missingFrom(before, after).length > 0 ||
    before.some(old => !after.some(shift => isIdenticalDuty(old, shift)))
  );
}

/** A shift deleted since the last code for its day was imported can only have gone by hand. */
function losesHandEdit(rota: Rota, { date, before, after }: Replacement) {
  const imports = codesCovering(rota, date).map(range => range.updatedAt);
  const page = rota.shifts?.[monthOf(date)];
  return (
    before.some(
      old => !old.imported && !after.some(it => isIdenticalDuty(old, it)),
    ) ||
    (imports.length > 0 &&
      after.some(
        ({ id }) => (page?.[id]?.deletedAt ?? 0) > Math.max(...imports),
      ))
  );
}

/** What importing a code would do. The preview shows it, and Import writes its `changes`. */
export function planImport(
  code: RotaCode,
  records: Records,
  choice: NewSenderChoice,
  now: number,
): ImportPlan {
  const { from, to } = code;
  const sentAt = Date.parse(code.sentAt);
  const people = liveInTable(records.people);
  const { person, sender } = recipientOf(code, people, choice, now);
  const rota = rotaIn(records, person.id);
  const replacements = replacementsBy(code, rota);
  const shiftChanges = replacements.flatMap(day => changesFor(rota, day));
  const affected = replacements.filter(readsDifferently);
  const wasHere = ({ date, before }: Replacement) =>
    before.length > 0 || (date >= from && isKnown(rota, date));

  const id = `${person.id}_code_${from}_${to}`;
  const earlier = replacements.flatMap(day => codesOverruledBy(rota, day));
  const newest = earlier.reduce((at, it) => Math.max(at, it.sentAt ?? 0), 0);
  const isRepeat =
    sender === 'known' &&
    shiftChanges.length === 0 &&
    earlier.some(range => range.id === id && range.sentAt === sentAt);

  return {
    person,
    sender,
    isOwnCode: code.sender === liveById(records.sharer)?.sender,
    newerSentAt: newest > sentAt ? newest : undefined,
    differences: affected.filter(wasHere),
    arrivals: affected.filter(day => !wasHere(day)),
    handEdits: affected
      .filter(day => losesHandEdit(rota, day))
      .map(day => day.date),
    changes: isRepeat
      ? []
      : [
          put('people', { ...person, importedAt: now }),
          put('knownRanges', { id, personId: person.id, from, to, sentAt }),
          ...shiftChanges,
          ...holdRestDays(rota, code),
        ],
  };
}
