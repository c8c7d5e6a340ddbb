import type { HeldAlarm, LocalNotification } from '../../types/alarms';
import type { ScheduledAlarm } from '../../types/records/alarms';
import { addDays, DAY_MS, dayAt, instantOf } from '../days';
import { DAYS_AHEAD, horizonFrom, type AlarmFacts } from './agenda';
import { dayAndTime, shiftOnDay, untilInWords } from './alarmWords';
import { firstShiftFrom, timesBefore, type TimedShift } from './plans';
import { isConfirmed } from './standing';

export const WARNING_IDS = {
  preview: 'alarms-preview',
  horizon: 'alarms-horizon',
  unset: 'alarms-unset',
};

const LOSS = { id: 'alarms-lost', title: 'Alarms have been cancelled' };

type Warning = Required<LocalNotification>;

/** The first shift with an alarm at or after an instant. */
export function firstShiftWithout(
  { rota, plans }: Pick<AlarmFacts, 'rota' | 'plans'>,
  instant: number,
): TimedShift | undefined {
  return firstShiftFrom(rota, instant, shift => {
    const plan = plans[shift.type];
    return (
      plan.enabled && timesBefore(shift, plan).some(t => t.fireAt >= instant)
    );
  });
}

function naming(facts: AlarmFacts, instant: number): string {
  const shift = firstShiftWithout(facts, instant);
  return shift
    ? `Your first shift without an alarm is ${shiftOnDay(shift, facts.clock)}.`
    : `No alarm rings after ${untilInWords(instant, facts.clock)}.`;
}

function previewWarning(facts: AlarmFacts): Warning {
  return {
    id: WARNING_IDS.preview,
    at: facts.previewEnd - DAY_MS,
    title: 'Your alarm preview ends tomorrow',
    body: naming(facts, facts.previewEnd),
  };
}

/** At midday, two days before the last of the 14. */
function horizonWarning(facts: AlarmFacts): Warning {
  return {
    id: WARNING_IDS.horizon,
    at: instantOf(addDays(dayAt(facts.now), DAYS_AHEAD - 3), '12:00'),
    title: 'Your alarms run out in two days',
    body: `Open Rotapenny to set the next ones. ${naming(facts, horizonFrom(facts.now))}`,
  };
}

/** No alarm is near enough to start the preview, so the app must be opened when one is. */
function firstAlarmWarnings(facts: AlarmFacts): Warning[] {
  const shift = firstShiftWithout(facts, facts.previewEnd);
  if (!shift) {
    return [];
  }
  return [
    {
      id: WARNING_IDS.horizon,
      at: instantOf(addDays(shift.date, -2), '12:00'),
      title: 'Your alarms are not set yet',
      body: `Open Rotapenny to set them for ${shiftOnDay(shift, facts.clock)}.`,
    },
  ];
}

/** With as much notice as there is still time for, or failing that in the alarm's place. */
function unsetWarning(facts: AlarmFacts, { fireAt }: ScheduledAlarm): Warning {
  const notice = [2 * DAY_MS, DAY_MS / 2].find(ms => fireAt - ms > facts.now);
  return {
    id: WARNING_IDS.unset,
    at: fireAt - (notice ?? 0),
    title: 'An alarm is not set',
    body: `Open Rotapenny to try again. ${naming(facts, fireAt)}`,
  };
}

/** The notifications that come before the alarms stop, should the app stay closed. */
export function warningsFor(
  facts: AlarmFacts,
  alarms: readonly ScheduledAlarm[],
): Warning[] {
  if (facts.isPreviewUnused && alarms.length === 0) {
    return firstAlarmWarnings(facts);
  }
  const ending =
    facts.previewEnd < horizonFrom(facts.now) ? previewWarning : horizonWarning;
  const unset = alarms.find(alarm => !isConfirmed(alarm));
  return [
    ...(facts.isPreviewUnused && !alarms.some(isConfirmed)
      ? []
      : [ending(facts)]),
    ...(unset ? [unsetWarning(facts, unset)] : []),
  ].filter(warning => warning.at > facts.now);
}

/**
 * For alarms that were confirmed and are now lost through no wish of the
 * user's: permission was taken away, or Premium or the preview was cut short.
 */
export function lossNotice(
  confirmed: readonly ScheduledAlarm[],
  facts: AlarmFacts,
  isPermitted: boolean,
): LocalNotification | undefined {
  const lost = confirmed.find(
    ({ fireAt }) =>
      fireAt > facts.now && (!isPermitted || fireAt >= facts.previewEnd),
  );
  const cause = isPermitted
    ? 'Alarms need Premium.'
    : 'Rotapenny is no longer allowed to set alarms.';
  return lost && { ...LOSS, body: `${cause} ${naming(facts, lost.fireAt)}` };
}

/** For confirmed alarms that are no longer planned because saved records were damaged. */
export function damageNotice(
  confirmed: readonly ScheduledAlarm[],
  planned: readonly HeldAlarm[],
  { now, clock }: AlarmFacts,
): LocalNotification | undefined {
  const lost = confirmed.find(
    ({ id, fireAt }) => fireAt > now && !planned.some(kept => kept.id === id),
  );
  return (
    lost && {
      ...LOSS,
      body: `Some saved data could not be read. Open Rotapenny before ${dayAndTime(lost.fireAt, clock)} to set them again.`,
    }
  );
}
