import { pagesToWrite } from '../../domain/records/storedPages';
import type { Records } from '../../types/records';
import { oneAtATime } from '../oneAtATime';
import { recordsOpened } from '../slices/records';
import {
  opened,
  openFailed,
  openRequested,
  saved,
  saveFailed,
  saveRequested,
} from '../slices/saving';
import type { ListenerKit } from '../state';
import { readDevice } from './readDevice';

const RETRY_MS = 5000;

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
    dispatch(opened([...damaged.keys()]));
  });

  const save = oneAtATime(async () => {
    const { records } = getState();
    if (!onDevice || onDevice === records) {
      return;
    }
    clearTimeout(retry);
    const texts = pagesToWrite(onDevice, records);
    // A damaged page is set aside in the same write that replaces it.
    const replaced = [...damaged].filter(([key]) => key in texts);
    for (const [key, text] of replaced) {
      texts[`damaged/${Date.now()}/${key}`] = text;
    }
    try {
      await services.storage.setMany(texts);
    } catch {
      retry = setTimeout(save, RETRY_MS);
      dispatch(saveFailed());
      return;
    }
    onDevice = records;
    replaced.forEach(([key]) => damaged.delete(key));
    if (getState().saving.lastSaveFailed) {
      dispatch(saved());
    }
  });

  listen({ actionCreator: openRequested, effect: open });
  listen({
    predicate: (action, state, previous) =>
      state.records !== previous.records || saveRequested.match(action),
    effect: save,
  });
}
