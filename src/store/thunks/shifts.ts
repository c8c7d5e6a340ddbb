import { shortDay } from '../../domain/dayWords';
import { foreseenOverlaps, overlapNote } from '../../domain/shifts/clashes';
import { isWork } from '../../domain/shifts/duty';
import {
  addShifts,
  datesWithout,
  editShift,
  removeShifts,
  withdrawShift,
} from '../../domain/shifts/edits';
import {
  editPatternDuty,
  endParts,
  partsOfSeries,
} from '../../domain/shifts/series';
import {
  draftChanges,
  draftOverlaps,
  savedWording,
  type FillDraft,
} from '../../domain/shifts/fillIn';
import { addPattern, editPattern } from '../../domain/shifts/patternEdits';
import type { PatternForm } from '../../domain/shifts/patternForm';
import type { Day } from '../../types/days';
import type { Duty, RotaId } from '../../types/records/rota';
import type { RotaShift, Scope } from '../../types/rota';
import { commit } from '../commit';
import { selectRota } from '../selectors/rotas';
import { selectWeekStart } from '../selectors/surroundings';
import { toastShown } from '../slices/toast';
import type { Thunk } from '../state';

function noted(message: string, note?: string): string {
  return note ? `${message}. ${note}.` : message;
}

function firstDayOf(shift: RotaShift, scope: Scope): Day | undefined {
  return scope === 'all' ? undefined : shift.date;
}

export function enterShift(
  personId: RotaId,
  duty: Duty,
  dates: readonly Day[],
  replaced: readonly RotaShift[] = [],
): Thunk {
  return (dispatch, getState) => {
    const rota = selectRota(getState(), personId);
    const [first, ...others] = datesWithout(rota, duty, dates);
    if (!first) {
      dispatch(toastShown('That shift is already on the rota'));
      return;
    }
    const [one, several] = isWork(duty)
      ? ['Shift', 'shifts']
      : ['Day off', 'days off'];
    const message = others.length
      ? `${others.length + 1} ${several} added`
      : `${one} added on ${shortDay(first)}`;
    dispatch(
      commit(
        [
          ...removeShifts(rota, replaced),
          ...addShifts(rota, duty, dates, selectWeekStart(getState())),
        ],
        noted(message, overlapNote(foreseenOverlaps(rota, duty, dates))),
      ),
    );
  };
}

function editInWords(shift: RotaShift, dates: readonly Day[]): string {
  const [date = shift.date] = dates;
  if (dates.length > 1) {
    return `Shift saved on ${dates.length} dates`;
  }
  return date === shift.date
    ? 'Shift changed'
    : `Shift moved to ${shortDay(date)}`;
}

/** `dates` count only for a change to the one day. */
export function changeShift(
  shift: RotaShift,
  duty: Duty,
  dates: readonly Day[],
  scope: Scope,
  replaced: readonly RotaShift[] = [],
): Thunk {
  return (dispatch, getState) => {
    const rota = selectRota(getState(), shift.personId);
    const note = overlapNote(foreseenOverlaps(rota, duty, dates, shift));
    const changes =
      scope === 'day'
        ? editShift(rota, shift, duty, dates, selectWeekStart(getState()))
        : editPatternDuty(rota, shift, duty, firstDayOf(shift, scope));
    dispatch(
      commit(
        [...removeShifts(rota, replaced), ...changes],
        noted(
          scope === 'day' ? editInWords(shift, dates) : 'Pattern changed',
          note,
        ),
      ),
    );
  };
}

const DELETED: Record<Scope, string> = {
  day: 'Shift deleted',
  later: 'Pattern ended',
  all: 'Pattern deleted',
};

export function deleteShift(shift: RotaShift, scope: Scope): Thunk {
  return (dispatch, getState) => {
    const rota = selectRota(getState(), shift.personId);
    const changes =
      scope === 'day'
        ? withdrawShift(rota, shift, selectWeekStart(getState()))
        : endParts(
            partsOfSeries(rota, shift.patternId),
            firstDayOf(shift, scope),
          );
    dispatch(commit(changes, DELETED[scope]));
  };
}

export function enterPattern(
  personId: RotaId,
  form: PatternForm,
  replacing: boolean,
): Thunk {
  return (dispatch, getState) => {
    const rota = selectRota(getState(), personId);
    dispatch(commit(addPattern(rota, form, replacing), 'Pattern added'));
  };
}

export function changePattern(
  personId: RotaId,
  patternId: string,
  form: PatternForm,
  from?: Day,
): Thunk {
  return (dispatch, getState) => {
    const rota = selectRota(getState(), personId);
    dispatch(
      commit(editPattern(rota, patternId, form, from), 'Pattern changed'),
    );
  };
}

export function saveFillIn(personId: RotaId, draft: FillDraft): Thunk {
  return (dispatch, getState) => {
    const rota = selectRota(getState(), personId);
    const changes = draftChanges(rota, draft, selectWeekStart(getState()));
    const note = overlapNote(draftOverlaps(rota, draft));
    dispatch(commit(changes, noted(savedWording(rota, draft), note)));
  };
}
