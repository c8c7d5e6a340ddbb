import { freshId, put } from '../../domain/records/changes';
import { liveById } from '../../domain/records/tables';
import type { RotaCode } from '../../domain/rotaCode/format';
import {
  planImport,
  type NewSenderChoice,
} from '../../domain/rotaCode/importPlan';
import { coveringNote, rotaFileStem } from '../../domain/rotaCode/shareWords';
import { writeRotaCode, type SharedRota } from '../../domain/rotaCode/write';
import type { Picture } from '../../services/sharing';
import { ONLY, type Draft } from '../../types/records/kind';
import type { Sharer } from '../../types/records/sharing';
import { commit, commitAutomatic } from '../commit';
import { toastShown } from '../slices/toast';
import type { Thunk } from '../state';

export type WayToSend = 'picture' | 'code' | 'clipboard' | 'file';

type Habits = Pick<Sharer, 'name' | 'showTimes'>;

/** The sender id is made when it first leaves the device, in a code or a backup. */
export function ensureSharer(): Thunk<Draft<Sharer>> {
  return (dispatch, getState) => {
    const stored = liveById(getState().records.sharer);
    const sharer = stored ?? { id: ONLY, sender: freshId() };
    if (!stored) {
      dispatch(commitAutomatic([put('sharer', sharer)]));
    }
    return sharer;
  };
}

/** Gives the user's sender id. */
function rememberSharer({ name, showTimes }: Habits): Thunk<string> {
  return dispatch => {
    const sharer = dispatch(ensureSharer());
    if (sharer.name !== name || sharer.showTimes !== showTimes) {
      dispatch(commit([put('sharer', { ...sharer, name, showTimes })]));
    }
    return sharer.sender;
  };
}

/** Resolves to what went wrong, if anything did. */
export function sendRota(
  shared: SharedRota,
  habits: Habits,
  way: WayToSend,
  drawing: Picture['drawing'],
): Thunk<Promise<string | undefined>> {
  return async (dispatch, _, { sharing }) => {
    const sender = dispatch(rememberSharer(habits));
    const written = writeRotaCode(shared, sender, Date.now());
    if (!written.ok) {
      return `Your code couldn’t be made. ${written.reason}`;
    }
    const text = written.value;
    const stem = rotaFileStem(shared);
    const ways: Record<WayToSend, () => Promise<unknown>> = {
      picture: () =>
        sharing.sharePicture(
          { name: `${stem}.png`, drawing },
          coveringNote(shared, text),
        ),
      code: () => sharing.shareText(text),
      clipboard: () =>
        sharing
          .writeClipboard(text)
          .then(() => dispatch(toastShown('Rota code copied'))),
      file: () =>
        sharing.shareFile({
          name: `${stem}.txt`,
          mimeType: 'text/plain',
          text,
        }),
    };
    try {
      await ways[way]();
    } catch {
      return 'Your rota wasn’t sent. Try again, or send it another way.';
    }
  };
}

/** Gives the id of the person whose rota it is. */
export function importRota(
  code: RotaCode,
  choice: NewSenderChoice,
): Thunk<string> {
  return (dispatch, getState) => {
    const { records } = getState();
    const { person, changes } = planImport(code, records, choice, Date.now());
    if (changes.length > 0) {
      dispatch(commit(changes, `${person.name}’s rota imported`));
    } else {
      dispatch(toastShown(`${person.name}’s rota is already up to date`));
    }
    return person.id;
  };
}
