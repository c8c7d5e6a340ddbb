import fc from 'fast-check';
import { fridayPay, insurance, saver } from '../../../test/support/savings';
import { markedAs } from '../bills/ledger';
import { addDays } from '../days';
import { put } from '../records/changes';
import {
  contributed,
  heldSet,
  movedOn,
  savedSet,
  stepTicked,
  withdrawn,
} from './entries';
import { historyOf } from './history';
import { openSteps, stepDue } from './plan';
import { addedUp } from './pots';
import { progressInWords, stageInWords } from './savingsWords';

const RENEWAL = '2028-05-yearly';
const amounts = plan => openSteps(plan).map(step => step.amountMinor);
const tickNext = device =>
  device.enter(stepTicked, openSteps(device.plan())[0]);

describe('steps', () => {
  test.each([0, 1, 2, 3, 4, 5, 6])(
    'ten weeks are ten steps, %d days into the week',
    shift => {
      const today = addDays('2027-03-08', shift);
      const bill = insurance({ firstDue: addDays(today, 70) });
      const plan = saver([fridayPay, bill], today).plan();
      expect(amounts(plan)).toEqual(Array(10).fill(6000));
      expect(stageInWords(plan)).toBe('10 paydays, £60.00 each');
    },
  );

  test('a split monthly bill takes the Fridays before it', () => {
    const rent = insurance({
      frequency: 'monthly',
      firstDue: '2027-04-01',
      amountMinor: 40000,
    });
    const { steps } = saver([fridayPay, rent], '2027-03-01').plan();
    expect(steps).toMatchObject(
      ['05', '12', '19', '26'].map(day => ({
        date: `2027-03-${day}`,
        amountMinor: 10000,
      })),
    );
  });

  test('a later renewal starts at the due date before it', () => {
    const device = saver([fridayPay, insurance({ firstDue: '2027-05-21' })]);
    expect(device.plan().steps.pop().date).toBe('2027-05-14');
    expect(device.plan(RENEWAL).steps[0].date).toBe('2027-05-21');
    expect(stageInWords(device.plan(RENEWAL))).toBe(
      '53 paydays, £11.33 each (last £10.84)',
    );
  });

  test('a ticked step is a dated contribution, and its payday asks for no more', () => {
    const device = tickNext(saver(undefined, '2027-03-12'));
    expect(historyOf(device.plan())).toMatchObject([
      { date: '2027-03-12', changeMinor: 6000 },
    ]);
    device.write([insurance({ amountMinor: 96000 })]);
    expect(openSteps(device.plan())[0].date).toBe('2027-03-19');
    expect(amounts(device.plan())).toEqual(Array(9).fill(10000));
  });

  test('a payday moved after its tick stays ticked', () => {
    const handMoves = [{ usual: '2027-03-12', date: '2027-03-11' }];
    const device = tickNext(saver()).write([
      put('paySchedule', { ...fridayPay.record, handMoves }),
    ]);
    expect(amounts(device.plan())).toEqual(Array(9).fill(6000));
  });

  test('missed steps spread over the paydays that remain', () => {
    expect(amounts(saver(undefined, '2027-03-20').plan())).toEqual(
      Array(8).fill(7500),
    );
  });

  test('Today asks for this payday’s step until it is ticked, then the next', () => {
    const device = saver(undefined, '2027-03-12');
    const asked = () =>
      stepDue(device.book(), fridayPay.record, device.today)?.step.date;
    expect(asked()).toBe('2027-03-12');
    tickNext(device);
    expect(asked()).toBe('2027-03-19');
    tickNext(device);
    expect(asked()).toBeUndefined();
    device.today = '2027-05-17';
    expect(asked()).toBe('2027-05-21');
  });

  test('after any entries, steps add up to what is left and the history to what is there', () => {
    const actions = [
      (device, amountMinor) =>
        device.enter(contributed, { amountMinor, date: device.today }),
      ...[savedSet, heldSet, movedOn].map(
        rule => (device, amount) => device.enter(rule, amount),
      ),
      device => device.plan().stage === 'saving' && tickNext(device),
      device => {
        const line = historyOf(device.plan()).find(one => one.contribution);
        return line && device.enter(withdrawn, line.contribution);
      },
    ];
    const entry = fc.tuple(
      fc.constantFrom(...actions),
      fc.integer({ min: 1, max: 30000 }),
      fc.nat(5),
    );
    fc.assert(
      fc.property(fc.array(entry, { maxLength: 10 }), entries => {
        const device = saver();
        for (const [act, amount, days] of entries) {
          act(device, amount);
          device.today = addDays(device.today, days);
        }
        const plan = device.plan();
        const lines = historyOf(plan).map(line => line.changeMinor);
        expect(amounts(plan).every(amount => amount > 0)).toBe(true);
        expect(addedUp(openSteps(plan))).toBe(
          Math.max(0, 60000 - plan.reachedMinor),
        );
        expect(lines.reduce((sum, line) => sum + line, 0)).toBe(
          plan.reachedMinor,
        );
        expect(plan.reachedMinor).toBeGreaterThanOrEqual(0);
        expect(device.plan(RENEWAL).reachedMinor).toBe(plan.movedOnMinor);
      }),
      { seed: 6, numRuns: 80 },
    );
  });
});

describe('a plan with no steps says why', () => {
  test.each([
    ['Fully saved', () => saver().enter(savedSet, 60000)],
    ['Fully saved', () => saver().enter(heldSet, 70000)],
    [
      'Due before next payday — pay in full',
      () => saver(undefined, '2027-05-15'),
    ],
    [
      'Due before next payday — pay in full',
      () => saver(undefined, '2027-05-19'),
    ],
    ['Set your payday to see the steps', () => saver([insurance()])],
    [
      'No more paydays before it is due',
      () => tickNext(saver(undefined, '2027-05-14')).enter(savedSet, 100),
    ],
    ['Overdue — pay in full', () => saver(undefined, '2027-05-20')],
    ['Paid', () => saver().write([markedAs(saver().plan().due, 'paid', 1)])],
  ])('%s', (words, device) => {
    const plan = device().plan('2027-05-yearly');
    expect(stageInWords(plan)).toBe(words);
    expect(amounts(plan)).toEqual([]);
  });
});

describe('when the bill changes', () => {
  const saving = () => saver().enter(savedSet, 24000);
  const progress = device => progressInWords(device.plan(), device.today);

  test.each([
    [{ amountMinor: 70000 }, '£240.00 of £700.00 · due 19 May'],
    [{ amountMinor: 20000 }, 'Fully saved · due 19 May'],
    [{ firstDue: '2027-08-20' }, '£240.00 of £600.00 · due 20 Aug'],
    [{ firstDue: '2028-01-05' }, '£240.00 of £600.00 · due 5 Jan 2028'],
    [
      { firstDue: '2027-04-01', frequency: 'monthly' },
      '£240.00 of £600.00 · due 1 Apr',
    ],
  ])('savings follow it, and count once: %j', (fields, words) => {
    const device = saving().write([insurance(fields)]);
    expect(progress(device)).toBe(words);
    expect(device.plan(device.plan().renewal.period).reachedMinor).toBe(0);
    expect(device.enter(savedSet, 100).plan().reachedMinor).toBe(100);
  });

  test('a renewal’s savings stay with the renewal', () => {
    const device = saving()
      .enter(savedSet, 500, RENEWAL)
      .write([insurance({ firstDue: '2027-06-19' })]);
    expect(device.plan().reachedMinor).toBe(24000);
    expect(device.plan('2028-06-yearly').reachedMinor).toBe(500);
  });

  test('a contribution that followed it can still be removed after an edit', () => {
    const device = tickNext(saver())
      .write([insurance({ firstDue: '2027-08-20' })])
      .enter(savedSet, 10000);
    const lines = historyOf(device.plan());
    expect(lines.map(line => line.changeMinor)).toEqual([4000, 6000]);
    device.enter(withdrawn, lines[1].contribution);
    expect(device.plan().savedMinor).toBe(4000);
  });

  test('an overdue date stays on show while it holds savings', () => {
    const device = saving();
    device.today = '2027-05-25';
    expect(progress(device)).toBe('£240.00 of £600.00 · due 19 May');
    device.enter(movedOn, 24000);
    expect(progress(device)).toBe('£240.00 of £600.00 · due 19 May 2028');
  });

  test('pounds are kept, but never counted as euros', () => {
    const device = saving().write([insurance({ currency: 'EUR' })]);
    expect(device.plan()).toMatchObject({
      reachedMinor: 0,
      uncounted: [{ amountMinor: 24000, currency: 'GBP' }],
    });
    device.enter(savedSet, 100).write([insurance()]);
    expect(device.plan().reachedMinor).toBe(24000);
  });

  test('a paid due date keeps its savings, and the renewal starts from nothing', () => {
    const device = saving();
    const { due } = device.plan();
    device.write([markedAs(due, 'paid', 1)]);
    expect(progress(device)).toBe('£0.00 of £600.00 · due 19 May 2028');
    expect(device.plan(due.period).reachedMinor).toBe(24000);
  });

  test('a skipped due date passes its savings on, until it is brought back', () => {
    const device = saving().enter(movedOn, 4000);
    const { due } = device.plan();
    device.write([markedAs(due, 'skipped', 1)]);
    expect(progress(device)).toBe('£240.00 of £600.00 · due 19 May 2028');
    device.write([markedAs(due, 'unpaid', 1)]);
    expect(progress(device)).toBe('£200.00 of £600.00 · due 19 May');
  });
});
