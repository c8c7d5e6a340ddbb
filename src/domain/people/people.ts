import * as v from 'valibot';
import { PEOPLE_COLORS } from '../../constants/colors';
import type { Change } from '../../types/records';
import { NAME_LIMIT } from '../../types/records/fields';
import type { Draft } from '../../types/records/kind';
import { personSchema, type Person } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import { drop, freshId } from '../records/changes';
import { liveOnShelf } from '../records/tables';

function asRead(name: string): string {
  return name.normalize().replace(/\s+/g, ' ').toLowerCase();
}

/** Two people with one name could not be told apart in the selector. */
export function nameFormSchema(others: readonly Person[]) {
  const taken = new Set(others.map(person => asRead(person.name)));
  return v.object({
    name: v.pipe(
      personSchema.entries.name,
      v.check(
        name => !taken.has(asRead(name)),
        'You already have someone with this name',
      ),
    ),
  });
}

/** Never cuts an emoji in half. */
export function cutName(name: string, length = NAME_LIMIT): string {
  return name
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

/** The name, or "Sister 2" where somebody has it already. */
export function unusedName(others: readonly Person[], name: string): string {
  const taken = new Set(others.map(person => asRead(person.name)));
  let unused = name;
  for (let count = 2; taken.has(asRead(unused)); count++) {
    const ending = ` ${count}`;
    unused = cutName(name, NAME_LIMIT - ending.length) + ending;
  }
  return unused;
}

/** Somebody entered by hand under this name, who is most likely a new sender. */
export function namesakeOf(
  people: readonly Person[],
  name = '',
): Person | undefined {
  return people.find(
    person => !person.sourceCode && asRead(person.name) === asRead(name.trim()),
  );
}

function leastUsedColour(people: readonly Person[]): number {
  const uses = PEOPLE_COLORS.map(
    (_, colour) => people.filter(person => person.colour === colour).length,
  );
  return uses.indexOf(Math.min(...uses));
}

export function newPerson(
  people: readonly Person[],
  name: string,
  now: number,
): Draft<Person> {
  return {
    id: freshId(),
    name,
    colour: leastUsedColour(people),
    // People are listed by this, so a newcomer is last even if the clock has gone back.
    addedAt: Math.max(now, ...people.map(person => person.addedAt + 1)),
  };
}

/** A person goes with their whole rota, in one step that Undo can reverse. */
export function removalOf(person: Person, rota: Rota): Change[] {
  return [
    drop('people', person),
    ...liveOnShelf(rota.shifts).map(shift => drop('shifts', shift)),
    ...liveOnShelf(rota.patterns).map(pattern => drop('patterns', pattern)),
    ...liveOnShelf(rota.gaps).map(gap => drop('patternGaps', gap)),
    ...liveOnShelf(rota.known).map(range => drop('knownRanges', range)),
  ];
}
