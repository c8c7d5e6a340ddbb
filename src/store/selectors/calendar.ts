import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { choiceAmong } from '../../domain/calendar/choice';
import { dayEntries } from '../../domain/calendar/dayEntries';
import { marksOf } from '../../domain/calendar/marks';
import { periodAround } from '../../domain/calendar/periods';
import { rotaDays } from '../../domain/calendar/rotaDays';
import { totalsInWords } from '../../domain/calendar/totals';
import { isWithin, monthOf, yearOf } from '../../domain/days';
import { filledInUntil } from '../../domain/people/known';
import { liveById } from '../../domain/records/tables';
import { listed } from '../../domain/words';
import type { DayMarks } from '../../types/calendar';
import type { RootState } from '../state';
import { selectComparison } from './overlap';
import { selectMonthPaydays } from './pay';
import { selectPeople, selectPerson, selectRota } from './rotas';
import { selectCurrency, selectToday, selectWeekStart } from './surroundings';

export const selectFocusedDay = (state: RootState) =>
  state.calendar.day ?? selectToday(state);

export const selectCalendarChoice = createSelector(
  (state: RootState) => liveById(state.records.calendarChoice),
  selectPeople,
  choiceAmong,
);

export const selectView = (state: RootState) =>
  selectCalendarChoice(state).view;

export const selectIsOverlap = (state: RootState) =>
  selectCalendarChoice(state).overlap;

/** The day whose sheet is up. The day view needs none. */
export const selectOpenDay = (state: RootState) =>
  state.calendar.dayOpen && selectView(state) !== 'day'
    ? state.calendar.day
    : null;

/** The rota that Add shift and Fill in change. In Overlap that is the user's own. */
export function selectShownRotaId(state: RootState) {
  const { overlap, personId } = selectCalendarChoice(state);
  return overlap ? null : personId;
}

export const selectShownPerson = (state: RootState) =>
  selectPerson(state, selectShownRotaId(state));

const selectShownRota = (state: RootState) =>
  selectRota(state, selectShownRotaId(state));

/** Undefined outside Overlap. */
export function selectShownComparison(state: RootState) {
  const { overlap, comparedIds } = selectCalendarChoice(state);
  return overlap ? selectComparison(state, comparedIds) : undefined;
}

export const selectIsMyRotaEmpty = (state: RootState) =>
  !filledInUntil(selectRota(state, null), selectWeekStart(state));

const rangeOf = weakMapMemoize((from: string, to: string) => ({ from, to }));

/** The same object for the same days, so that what was worked out for them is kept. */
export const selectPeriod = createSelector(
  selectFocusedDay,
  selectView,
  selectWeekStart,
  (day, view, weekStart) => {
    const { from, to } = periodAround(day, view, weekStart);
    return rangeOf(from, to);
  },
);

export const selectShowsToday = (state: RootState) =>
  isWithin(selectToday(state), selectPeriod(state));

export const selectShownDays = createSelector(
  selectShownRota,
  selectPeriod,
  rotaDays,
);

const selectTotals = createSelector(selectShownDays, totalsInWords);

/** The line over the calendar. It gives the year where the title does not. */
export function selectCaption(state: RootState): string {
  const names = selectShownComparison(state)?.party.map(
    ({ person }) => person?.name ?? 'Me',
  );
  const words = names ? listed(names) : selectTotals(state);
  const year = yearOf(selectPeriod(state).to);
  const needsYear =
    selectView(state) !== 'month' && year !== yearOf(selectToday(state));
  return needsYear ? `${year} · ${words}` : words;
}

const NO_MARKS: DayMarks = new Map();

const selectMonthMarks = createSelector(
  selectMonthPaydays,
  selectCurrency,
  marksOf,
);

const joined = weakMapMemoize((first: DayMarks, second: DayMarks): DayMarks =>
  first === second ? first : new Map([...first, ...second]),
);

/** Money is the user's own, so another person's rota has no marks. */
export function selectShownMarks(state: RootState): DayMarks {
  if (selectShownRotaId(state) !== null) {
    return NO_MARKS;
  }
  const { from, to } = selectPeriod(state);
  return joined(
    selectMonthMarks(state, monthOf(from)),
    selectMonthMarks(state, monthOf(to)),
  );
}

function selectEveryone(state: RootState) {
  const ids = selectPeople(state).map(person => person.id);
  return selectComparison(state, ids);
}

/** Everyone's day, with the user first and then whoever is on screen. */
export const selectDayEntries = createSelector(
  selectEveryone,
  selectFocusedDay,
  selectCalendarChoice,
  ({ party, clock }, day, { overlap, comparedIds, personId }) => {
    const first = new Set([null, ...(overlap ? comparedIds : [personId])]);
    return [
      ...party.filter(({ rota }) => first.has(rota.personId)),
      ...party.filter(({ rota }) => !first.has(rota.personId)),
    ].flatMap(participant => dayEntries(participant, day, clock));
  },
);
