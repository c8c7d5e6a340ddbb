import { put } from '../../domain/records/changes';
import type { Preferences } from '../../types/records/device';
import { ONLY, type Draft, type Stamped } from '../../types/records/kind';
import { commit } from '../commit';
import { selectPreferences } from '../selectors/surroundings';
import type { Thunk } from '../state';

export type PreferenceName = Exclude<keyof Preferences, keyof Stamped>;

/** With no value, the setting follows the device again. */
export function choosePreference<Name extends PreferenceName>(
  name: Name,
  value: Preferences[Name],
): Thunk {
  return (dispatch, getState) => {
    const preferences: Draft<Preferences> = {
      ...selectPreferences(getState()),
      id: ONLY,
      [name]: value,
    };
    if (value === undefined) {
      delete preferences[name];
    }
    dispatch(commit([put('preferences', preferences)]));
  };
}

export function leaveSetup(): Thunk {
  return commit([put('setup', { id: ONLY })]);
}
