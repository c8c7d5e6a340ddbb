import { afterChipTap, firstCompared } from '../../domain/calendar/choice';
import { periodAround, periodsOn } from '../../domain/calendar/periods';
import { addMonths, isWithin } from '../../domain/days';
import { put } from '../../domain/records/changes';
import type { Showing } from '../../types/calendar';
import type { Day, Month } from '../../types/days';
import { ONLY } from '../../types/records/kind';
import type { RotaId } from '../../types/records/rota';
import { commit } from '../commit';
import {
  pageOf,
  selectCalendarChoice,
  selectFocusedDay,
  selectFocusedMonth,
  selectShownRotaId,
  selectShowsToday,
  selectView,
} from '../selectors/calendar';
import { selectPeople } from '../selectors/rotas';
import { selectToday, selectWeekStart } from '../selectors/surroundings';
import { dayFocused, dayOpened, pageExpected } from '../slices/calendar';
import type { RootState, Thunk } from '../state';

interface Sight extends Partial<Showing> {
  date?: Day;
  /** Also opens the day sheet of `date`. */
  openDay?: boolean;
}

function showingAfter(state: RootState, wanted: Partial<Showing>): Showing {
  const before = selectCalendarChoice(state);
  const {
    view = before.view,
    personId = before.personId,
    overlap = before.overlap && wanted.personId === undefined,
    comparedIds = before.comparedIds,
  } = wanted;
  const after = { view, personId, overlap, comparedIds };
  if (overlap && !before.overlap && !wanted.comparedIds) {
    after.comparedIds = firstCompared(after, selectPeople(state));
  }
  return after;
}

function choose(wanted: Partial<Showing>): Thunk {
  return (dispatch, getState) => {
    const before = selectCalendarChoice(getState());
    const after = showingAfter(getState(), wanted);
    if (JSON.stringify(after) !== JSON.stringify(before)) {
      dispatch(commit([put('calendarChoice', { id: ONLY, ...after })]));
    }
  };
}

/** Has the month that a control leads to drawn while the finger is still on it. */
export function expectPage(wanted: Partial<Showing>, month?: Month): Thunk {
  return (dispatch, getState) => {
    const state = getState();
    const after = showingAfter(state, wanted);
    if (after.view === 'month') {
      dispatch(pageExpected(pageOf(after, month ?? selectFocusedMonth(state))));
    }
  };
}

/** Whatever is left out stays as it is, except that naming a rota leaves Overlap. */
export function showInCalendar({ date, openDay, ...wanted }: Sight): Thunk {
  return (dispatch, getState) => {
    dispatch(choose(wanted));
    if (date && openDay && selectView(getState()) !== 'day') {
      dispatch(dayOpened(date));
    } else if (date) {
      dispatch(dayFocused(date === selectToday(getState()) ? null : date));
    }
  };
}

export function tapRota(personId: RotaId): Thunk {
  return (dispatch, getState) => {
    dispatch(choose(afterChipTap(selectCalendarChoice(getState()), personId)));
  };
}

export function expectRota(personId: RotaId): Thunk {
  return (dispatch, getState) => {
    dispatch(
      expectPage(afterChipTap(selectCalendarChoice(getState()), personId)),
    );
  };
}

/** Shows the month, week or day around a day. One that holds today is focused on today. */
export function showPeriod(day: Day): Thunk {
  return (dispatch, getState) => {
    const state = getState();
    const { view } = selectCalendarChoice(state);
    const period = periodAround(day, view, selectWeekStart(state));
    dispatch(dayFocused(isWithin(selectToday(state), period) ? null : day));
  };
}

export function turnPeriod(count: number): Thunk {
  return (dispatch, getState) => {
    const { view } = selectCalendarChoice(getState());
    dispatch(showPeriod(periodsOn(selectFocusedDay(getState()), view, count)));
  };
}

export function expectTurn(count: number): Thunk {
  return (dispatch, getState) => {
    dispatch(expectPage({}, addMonths(selectFocusedMonth(getState()), count)));
  };
}

/** This week wherever it is on screen, whichever day was opened last. */
export function dayToShare(): Thunk<Day> {
  return (_, getState) =>
    (selectShowsToday(getState()) ? selectToday : selectFocusedDay)(getState());
}

export function closeDay(): Thunk {
  return (dispatch, getState) => {
    dispatch(showInCalendar({ date: selectFocusedDay(getState()) }));
  };
}

/** Closes the day sheet, and gives the rota and day that the next screen should start from. */
export function leaveCalendar(): Thunk<{ personId: RotaId; date: Day }> {
  return (dispatch, getState) => {
    dispatch(closeDay());
    const state = getState();
    return {
      personId: selectShownRotaId(state),
      date: selectFocusedDay(state),
    };
  };
}
