import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { choiceAmong } from '../../domain/calendar/choice';
import { dayEntries } from '../../domain/calendar/dayEntries';
import { dayMarks } from '../../domain/calendar/marks';
import { pagesAround } from '../../domain/calendar/pages';
import { periodAround } from '../../domain/calendar/periods';
import { rotaDays } from '../../domain/calendar/rotaDays';
import {
  partyInWords,
  totalsInWords,
} from '../../domain/calendar/captionWords';
import { isWithin, monthOf, monthRange, yearOf } from '../../domain/days';
import { liveById } from '../../domain/records/tables';
import type { DayMarks, MonthPage, Showing } from '../../types/calendar';
import type { Day, Month } from '../../types/days';
import type { RotaId } from '../../types/records/rota';
import type { RootState } from '../state';
import { selectMonthBillMarks } from './money';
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

const rangeOf = weakMapMemoize((from: Day, to: Day) => ({ from, to }));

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

const daysOf = weakMapMemoize(rotaDays);

export const selectShownDays = (state: RootState) =>
  daysOf(selectShownRota(state), selectPeriod(state));

const selectTotals = createSelector(selectShownDays, totalsInWords);

/** The line over the calendar. It gives the year where the title does not. */
export function selectCaption(state: RootState): string {
  const comparison = selectShownComparison(state);
  const words = comparison
    ? partyInWords(comparison.party)
    : selectTotals(state);
  const year = yearOf(selectPeriod(state).to);
  const needsYear =
    selectView(state) !== 'month' && year !== yearOf(selectToday(state));
  return needsYear ? `${year} · ${words}` : words;
}

const rotaPage = weakMapMemoize(
  (month: Month, personId: RotaId): MonthPage => ({ personId, month }),
);

const overlapPage = weakMapMemoize(
  (month: Month, ...comparedIds: string[]): MonthPage => ({
    personId: null,
    month,
    comparedIds,
  }),
);

/** The same object for the same page. */
export function pageOf(
  { overlap, comparedIds, personId }: Showing,
  month: Month,
) {
  return overlap
    ? overlapPage(month, ...comparedIds)
    : rotaPage(month, personId);
}

export const selectFocusedMonth = (state: RootState) =>
  monthOf(selectFocusedDay(state));

/** The page on screen, then the likeliest next ones. None by week or day. */
export const selectMonthPages = createSelector(
  selectFocusedMonth,
  selectCalendarChoice,
  selectPeople,
  (month, choice, people) => {
    const ids = people.map(person => person.id);
    const { view, personId } = choice;
    const pages = view === 'month' ? pagesAround({ personId, month }, ids) : [];
    return pages.map(page =>
      pageOf({ ...choice, personId: page.personId }, page.month),
    );
  },
);

export const selectExpectedPage = (state: RootState) => state.calendar.expected;

export const selectPageComparison = (state: RootState, page: MonthPage) =>
  page.comparedIds && selectComparison(state, page.comparedIds);

const wholeMonth = weakMapMemoize((month: Month) => {
  const { from, to } = monthRange(month);
  return rangeOf(from, to);
});

export const selectPageDays = (state: RootState, page: MonthPage) =>
  daysOf(selectRota(state, page.personId), wholeMonth(page.month));

const NO_MARKS: DayMarks = new Map();

const selectMonthMarks = createSelector(
  selectMonthPaydays,
  selectMonthBillMarks,
  selectCurrency,
  dayMarks,
);

/** Money is the user's own, so only their own rota has marks. */
export const selectPageMarks = (state: RootState, page: MonthPage) =>
  page.personId === null && !page.comparedIds
    ? selectMonthMarks(state, page.month)
    : NO_MARKS;

const joined = weakMapMemoize(
  (first: DayMarks, second: DayMarks): DayMarks =>
    new Map([...first, ...second]),
);

/** A week can lie in two months. */
export function selectShownMarks(state: RootState): DayMarks {
  const personId = selectShownRotaId(state);
  const { from, to } = selectPeriod(state);
  return joined(
    selectPageMarks(state, { personId, month: monthOf(from) }),
    selectPageMarks(state, { personId, month: monthOf(to) }),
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
