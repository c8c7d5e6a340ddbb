import { orderNote, planInWords } from './alarmWords';
import { USUAL_PLAN } from './plans';

test.each([
  [{}, 'Wake 90, ready 60, leave 30 min before', undefined],
  [
    { wakeMin: 20 },
    'Ready 60, leave 30, wake 20 min before',
    '“Wake up” comes after “Get ready”',
  ],
  [
    { wakeMin: null, leaveMin: 75 },
    'Leave 75, ready 60 min before',
    '“Get ready” comes after “Leave by”',
  ],
  [
    { readyMin: 90, leaveMin: null, enabled: false },
    'Wake 90, ready 90 min before · never rings',
    undefined,
  ],
  [
    { wakeMin: null, readyMin: null, leaveMin: null },
    'No times planned',
    undefined,
  ],
])('a plan with %j reads "%s"', (changed, words, note) => {
  const plan = { ...USUAL_PLAN, ...changed };
  expect(planInWords(plan)).toBe(words);
  expect(orderNote(plan)).toBe(note);
});
