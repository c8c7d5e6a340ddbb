import { requestForMore } from '../../domain/people/knownWords';
import { newPerson, removalOf } from '../../domain/people/people';
import { put } from '../../domain/records/changes';
import type { Person } from '../../types/records/rota';
import { commit } from '../commit';
import { selectPeople, selectPerson, selectRota } from '../selectors/rotas';
import { selectToday } from '../selectors/surroundings';
import { toastShown } from '../slices/toast';
import type { Thunk } from '../state';

/** Gives the new person's id. */
export function addPerson(name: string): Thunk<string> {
  return (dispatch, getState) => {
    const person = newPerson(selectPeople(getState()), name, Date.now());
    dispatch(commit([put('people', person)]));
    return person.id;
  };
}

export function changePerson(
  personId: string,
  fields: Partial<Pick<Person, 'name' | 'colour'>>,
): Thunk {
  return (dispatch, getState) => {
    const person = selectPerson(getState(), personId);
    if (person) {
      dispatch(commit([put('people', { ...person, ...fields })]));
    }
  };
}

export function removePerson(personId: string): Thunk {
  return (dispatch, getState) => {
    const person = selectPerson(getState(), personId);
    if (person) {
      const changes = removalOf(person, selectRota(getState(), personId));
      dispatch(commit(changes, `${person.name} removed`));
    }
  };
}

export function askForMore(personId: string): Thunk<Promise<void>> {
  return async (dispatch, getState, { sharing }) => {
    const rota = selectRota(getState(), personId);
    try {
      await sharing.shareText(requestForMore(rota, selectToday(getState())));
    } catch {
      dispatch(toastShown('The request couldn’t be shared. Try again.'));
    }
  };
}
