import { aShift, early, leave, night } from '../../../test/support/records';
import { workedRota } from '../../../test/support/rotas';
import { liveOnShelf } from '../records/tables';
import { foreseenOverlaps, overlapNote, overlappingShifts } from './clashes';
import { addShifts, editShift, removeShifts } from './edits';

const MONDAY = 1;
const march = (...dates) => dates.map(date => `2027-03-${date}`);
const twoDays = {
  dutyName: 'Station',
  type: 'custom',
  start: '08:00',
  end: '08:00',
  midnights: 2,
};

test('a shift assigned to five dates is on each of them once', () => {
  const mine = workedRota().run(
    addShifts,
    early,
    march(10, 11, 11, 13, 15, 16),
    MONDAY,
  );
  expect(mine.strip('2027-03-10', 8)).toBe('WW.W.WW.');
});

test('the same shift again adds nothing, whatever its capitals', () => {
  const { rota } = workedRota([aShift('2027-03-10')]);
  expect(
    addShifts(rota, { ...early, dutyName: 'ward a' }, march(10), MONDAY),
  ).toEqual([]);
});

test('a day holds several shifts, earliest first and leave last', () => {
  const mine = workedRota();
  [leave, night, early].forEach(duty =>
    mine.run(addShifts, duty, march(10), MONDAY),
  );
  expect(mine.strip('2027-03-10', 2)).toBe('(WIL).');
});

describe('editing', () => {
  const edited = (duty, dates, changes = [aShift('2027-03-10')]) => {
    const mine = workedRota(changes);
    return mine.run(editShift, mine.on('2027-03-10')[0], duty, dates, MONDAY);
  };

  test.each([
    ['changes it in place', night, march(10), 'I..'],
    ['moves it', early, march(12), '..W'],
    ['copies it', early, march(10, 11, 12), 'WWW'],
    ['changes and copies it at once', night, march(10, 12), 'I.I'],
  ])('%s', (_, duty, dates, strip) => {
    expect(edited(duty, dates).strip('2027-03-10', 3)).toBe(strip);
  });

  test('a shift made the same as another on its day merges with it', () => {
    const both = [aShift('2027-03-10'), aShift('2027-03-10', night)];
    expect(edited(night, march(10), both).strip('2027-03-10', 1)).toBe('I');
  });

  test('a shift turned into leave keeps no times or location', () => {
    const placed = [aShift('2027-03-10', { ...early, location: 'Annexe' })];
    const [shift] = edited(leave, march(10), placed).on('2027-03-10');
    expect([shift.start, shift.end, shift.location]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('an imported shift becomes a hand edit only if it is changed', () => {
    const imported = [aShift('2027-03-10', { ...early, imported: true })];
    const after = duty => edited(duty, march(10), imported).on('2027-03-10')[0];
    expect(after(early).imported).toBe(true);
    expect(after({ ...early, end: '16:00' })).not.toHaveProperty('imported');
  });
});

test('deleting one of two shifts leaves the other', () => {
  const mine = workedRota([aShift('2027-03-10'), aShift('2027-03-10', night)]);
  mine.run(removeShifts, [mine.on('2027-03-10')[0]]);
  expect(mine.strip('2027-03-10', 1)).toBe('I');
});

describe('weeks entered by hand', () => {
  const weeks = ({ rota }) =>
    liveOnShelf(rota.known).map(({ from, to }) => [from, to]);

  test.each([
    [1, [march('08', 14)]],
    [0, [march('07', 13), march(14, 20)]],
  ])('are stored once each, starting on weekday %i', (weekStart, expected) => {
    const theirs = workedRota([], 'partner')
      .run(addShifts, early, march(10, 14), weekStart)
      .run(addShifts, night, march(11), weekStart);
    expect(weeks(theirs)).toEqual(expected);
  });

  test('are not needed for my own rota', () => {
    expect(
      workedRota().run(addShifts, early, march(10), MONDAY).records.knownRanges,
    ).toEqual({});
  });
});

describe('overlapping shifts', () => {
  test.each([
    ['last night', aShift('2027-03-09', night), 1],
    [
      'a night that ends as it starts',
      aShift('2027-03-09', { ...night, end: '07:00' }),
      0,
    ],
    [
      'a finish at midnight',
      aShift('2027-03-09', { ...night, end: '00:00', midnights: 0 }),
      0,
    ],
    ['a 48-hour duty from two days before', aShift('2027-03-08', twoDays), 1],
    ['the same evening', aShift('2027-03-10', night), 0],
    [
      'one shared minute',
      aShift('2027-03-10', { ...night, start: '14:59' }),
      1,
    ],
    ['leave', aShift('2027-03-10', leave), 0],
  ])('an early against %s', (_, other, count) => {
    const mine = workedRota([aShift('2027-03-10'), other]);
    expect(overlappingShifts(mine.rota, mine.on('2027-03-10')[0])).toHaveLength(
      count,
    );
    expect(overlappingShifts(mine.rota, other.record)).toHaveLength(count);
  });

  test('are saved, with a note, also across the end of a month', () => {
    const mine = workedRota([aShift('2027-02-28', night)]);
    expect(overlapNote(foreseenOverlaps(mine.rota, early, march('01')))).toBe(
      'Overlaps ICU on Sun 28 Feb',
    );
    expect(
      mine.run(addShifts, early, march('01'), MONDAY).strip('2027-02-28', 2),
    ).toBe('IW');
  });

  test('long duties on neighbouring dates overlap each other', () => {
    expect(
      overlapNote(foreseenOverlaps(workedRota().rota, twoDays, march(10, 11))),
    ).toBe('Overlaps Station on Thu 11 Mar and 1 other shift');
  });

  test('leave in the middle of a 48-hour duty is noted, but not on its last morning', () => {
    const { rota } = workedRota([aShift('2027-03-10', twoDays)]);
    const note = date =>
      overlapNote(foreseenOverlaps(rota, leave, march(date)));
    expect(note(11)).toBe('Overlaps Station on Wed 10 Mar');
    expect(note(12)).toBeUndefined();
  });

  test('a shift does not overlap the one that it replaces', () => {
    const mine = workedRota([aShift('2027-03-10')]);
    const longer = { ...early, end: '16:00' };
    expect(
      foreseenOverlaps(mine.rota, longer, march(10), mine.on('2027-03-10')[0]),
    ).toEqual([]);
  });
});
