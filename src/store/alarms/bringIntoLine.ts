import type { WantedAlarm } from '../../domain/alarms/agenda';
import type { AlarmScheduler } from '../../services/alarms';
import type { HeldAlarm, ScheduleOutcome } from '../../types/alarms';
import type { ScheduledAlarm } from '../../types/records/alarms';

/** Asked afresh before each call, since an alarm can come due during a pass. */
const isToCome = (alarm: HeldAlarm) => alarm.fireAt > Date.now();

/**
 * Makes the device hold the planned alarms and no others, soonest first, and
 * gives its answer for each. An alarm whose time has come is never touched,
 * and no failed call keeps the others from being made.
 */
export async function bringIntoLine(
  device: AlarmScheduler,
  planned: readonly WantedAlarm[],
  confirmedBefore: readonly ScheduledAlarm[],
): Promise<ScheduledAlarm[]> {
  const found = await device.held().catch(() => undefined);
  const held = new Map((found ?? confirmedBefore).map(a => [a.id, a]));
  // With no word from the device, every alarm is set again.
  const titles = new Map(found && confirmedBefore.map(a => [a.id, a.title]));

  async function release(id: string) {
    const alarm = held.get(id);
    held.delete(id);
    if (alarm && isToCome(alarm)) {
      await device.cancel(id).catch(() => {});
    }
  }

  /** A full device gives up its latest alarm for a sooner one. */
  async function set(alarm: WantedAlarm): Promise<ScheduleOutcome> {
    const outcome = await device
      .schedule(alarm)
      .catch(() => 'refused' as const);
    const latest = planned.filter(({ id }) => held.has(id)).pop();
    if (outcome !== 'full' || !latest || latest.fireAt <= alarm.fireAt) {
      return outcome;
    }
    await release(latest.id);
    return set(alarm);
  }

  // Those that seem past stay too: after a flight the phone may know better.
  const plannedIds = new Set(planned.map(alarm => alarm.id));
  for (const id of [...held.keys()].filter(key => !plannedIds.has(key))) {
    await release(id);
  }

  const answers: ScheduledAlarm[] = [];
  for (const alarm of planned) {
    if (isToCome(alarm)) {
      const { id, shiftId, kind, fireAt, title } = alarm;
      const stands =
        held.get(id)?.fireAt === fireAt && titles.get(id) === title;
      const status = stands ? 'confirmed' : await set(alarm);
      answers.push({ id, shiftId, kind, fireAt, title, status });
    }
  }
  return answers;
}
