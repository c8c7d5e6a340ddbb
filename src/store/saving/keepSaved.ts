import {
  dismissedKey,
  isSetAsideKey,
  pagesToWrite,
  setAsideKey,
} from '../../domain/records/storedPages';
import type { Records } from '../../types/records';
import { oneAtATime } from '../oneAtATime';
import { recordsErased, recordsOpened } from '../slices/records';
import {
  damageAcknowledged,
  opened,
  openFailed,
  openRequested,
  saved,
  saveFailed,
  saveRequested,
} from '../slices/saving';
import { toastHeld, toastReleased } from '../slices/toast';
import type { ListenerKit } from '../state';
import { readDevice } from './readDevice';

const RETRY_MS = 5000;
const BLANK = '[]';

/**
 * Opens the device's records, then writes every change to them. Nothing is
 * written until they have been read, so unreadable data is never replaced.
 */
export function keepSaved({
  listen,
  dispatch,
  getState,
  services,
}: ListenerKit) {
  let onDevice: Records | undefined;
  let damaged = new Map<string, string>();
  /** Each waits to hear whether an erasure has reached storage. */
  const erasures: ((ok: boolean) => void)[] = [];
  let retry: ReturnType<typeof setTimeout> | undefined;

  const open = oneAtATime(async () => {
    if (onDevice) {
      return;
    }
    const contents = await readDevice(services.storage).catch(
      () => 'unreadable' as const,
    );
    if (typeof contents === 'string') {
      dispatch(openFailed(contents));
      return;
    }
    dispatch(recordsOpened({ entries: contents.entries }));
    onDevice = getState().records;
    damaged = contents.damaged;
    dispatch(opened(contents.newlyDamaged));
  });

  /** A damaged page is set aside in the same write that replaces it. */
  const setAside = (texts: Record<string, string>) =>
    Object.fromEntries<string>(
      [...damaged]
        .filter(([key]) => key in texts)
        .flatMap(([key, text]) => [
          [setAsideKey(key, Date.now()), text],
          [dismissedKey(key), BLANK],
        ]),
    );

  /** If this fails, the next launch warns again. */
  function noteDismissal() {
    const notes = [...damaged].map(([key, text]) => [dismissedKey(key), text]);
    return services.storage.setMany(Object.fromEntries(notes)).catch(() => {});
  }

  /** Damaged text is the user's too, so it goes with the rest. */
  const damageBlanked = async () =>
    Object.fromEntries(
      (await services.storage.getAllKeys())
        .filter(key => isSetAsideKey(key) || damaged.has(key))
        .map(key => [key, BLANK]),
    );

  async function write() {
    const { records } = getState();
    if (!onDevice || onDevice === records) {
      return;
    }
    clearTimeout(retry);
    const texts = pagesToWrite(onDevice, records);
    const erasing = [...erasures];
    try {
      const extra = erasing.length ? await damageBlanked() : setAside(texts);
      const written = { ...extra, ...texts };
      await services.storage.setMany(written);
      Object.keys(written).forEach(key => damaged.delete(key));
    } catch {
      retry = setTimeout(save, RETRY_MS);
      dispatch(saveFailed());
      erasing.forEach(onSaved => onSaved(false));
      return;
    }
    onDevice = records;
    erasures.splice(0, erasing.length).forEach(onSaved => onSaved(true));
    if (getState().saving.lastSaveFailed) {
      dispatch(saved());
    }
  }

  const save = oneAtATime(async () => {
    const { records, toast } = getState();
    await write();
    if (toast?.unsaved && toast === getState().toast && onDevice === records) {
      dispatch(toastReleased());
    }
  });

  listen({ actionCreator: openRequested, effect: open });
  listen({ actionCreator: damageAcknowledged, effect: noteDismissal });
  listen({
    actionCreator: recordsErased,
    effect: ({ payload }) => {
      erasures.push(payload.onSaved);
    },
  });
  listen({
    predicate: (action, state, previous) =>
      state.records !== previous.records ||
      saveRequested.match(action) ||
      toastHeld.match(action),
    effect: save,
  });
  return { open, save };
}
