import type { Person } from '../../types/records/rota';
import { rememberBy } from '../remember';
import { initialOf } from '../words';

const lettersOf = (name: string) => Array.from(name.toLowerCase());

/** What could follow a name's initial, with whatever best sets it apart first. */
function secondsFor(name: string, rivals: readonly string[]): string[] {
  const letters = lettersOf(name);
  const telling = letters.filter((letter, place) =>
    rivals.every(rival => lettersOf(rival)[place] !== letter),
  );
  const laterWords = name.split(/\s+/).slice(1).map(initialOf);
  return [...laterWords, ...telling, ...letters.slice(1)].filter(letter =>
    /[^\s.'’(-]/.test(letter),
  );
}

/** Each person's initial by their id, with a second character where people share one. */
export const initialsOf = rememberBy((people: readonly Person[]) => {
  const given = new Map<string, string>();
  for (const person of people) {
    const first = initialOf(person.name);
    const sharing = people.filter(({ name }) => initialOf(name) === first);
    const rivals = sharing
      .filter(other => other !== person)
      .map(({ name }) => name);
    const choices = rivals.length > 0 ? secondsFor(person.name, rivals) : [''];
    const taken = [...given.values()];
    const second = choices.find(each => !taken.includes(first + each));
    given.set(person.id, first + (second ?? sharing.indexOf(person) + 1));
  }
  return given;
});
