import {
  KIND_NAMES,
  type Entry,
  type Kind,
  type Records,
} from '../../types/records';
import { entriesOf, isLive, withEntries } from '../records/tables';
import { SYNCED_KINDS } from './documents';

/** The device's own settings. Every other kind is erased, so a new one cannot be forgotten. */
const KEPT_KINDS: readonly Kind[] = ['setup', 'preferences', 'alarmSwitch'];

export function erased(records: Records): Records {
  const kinds = KIND_NAMES.filter(kind => !KEPT_KINDS.includes(kind));
  return withEntries(records, [], entriesOf(records, kinds));
}

/** What ties the device to an account, with the deleted records that no other account should get. */
export function tiesToAccount(records: Records): Entry[] {
  return [
    ...entriesOf(records, ['syncLink', 'syncCursors', 'outbox']),
    ...entriesOf(records, SYNCED_KINDS).filter(({ record }) => !isLive(record)),
  ];
}
