import { isAnyOf } from '@reduxjs/toolkit';
import {
  cutoffOf,
  plannedAlarms,
  type AlarmFacts,
} from '../../domain/alarms/agenda';
import { isConfirmed } from '../../domain/alarms/standing';
import {
  damageNotice,
  lossNotice,
  WARNING_IDS,
  warningsFor,
} from '../../domain/alarms/warnings';
import { put } from '../../domain/records/changes';
import type { AlarmScheduler } from '../../services/alarms';
import type { LocalNotification } from '../../types/alarms';
import { commitAutomatic } from '../commit';
import { oneAtATime } from '../oneAtATime';
import {
  selectAlarmReport,
  selectAlarmsWanted,
  selectPlanning,
} from '../selectors/alarms';
import {
  selectAlarmsAllowedUntil,
  selectEntitlementRead,
  selectIsPremium,
  selectPreview,
} from '../selectors/premium';
import { selectToday } from '../selectors/surroundings';
import { foregrounded } from '../slices/surroundings';
import type { ListenerKit, RootState } from '../state';
import { alarmsRechecked } from '../thunks/alarms';
import { beginPreview } from '../thunks/premium';
import { bringIntoLine } from './bringIntoLine';

/** Until both are read there seem to be no shifts, or no Premium, and alarms would be lost. */
const selectIsReady = (state: RootState) =>
  state.saving.stage === 'open' && selectEntitlementRead(state);

const WATCHED: ((state: RootState) => unknown)[] = [
  selectIsReady,
  selectAlarmsWanted,
  selectPlanning,
  selectIsPremium,
  selectPreview,
  selectToday,
];

const asksForPass = isAnyOf(foregrounded, alarmsRechecked);

function factsIn(state: RootState, now: number): AlarmFacts {
  return {
    ...selectPlanning(state),
    now,
    previewEnd: selectAlarmsAllowedUntil(state, now),
    isPreviewUnused:
      !selectIsPremium(state) && selectPreview(state).stage === 'unused',
  };
}

/** Resolves to whether the device took every one. */
async function leaveWarnings(
  device: AlarmScheduler,
  warnings: LocalNotification[],
) {
  const results = await Promise.allSettled(
    Object.values(WARNING_IDS).map(id => {
      const warning = warnings.find(each => each.id === id);
      return warning ? device.notify(warning) : device.cancelNotification(id);
    }),
  );
  return results.every(result => result.status === 'fulfilled');
}

/** Keeps the device's alarms in line with the user's own rota, and returns its pass. */
export function keepAlarmsSet({
  listen,
  dispatch,
  getState,
  services,
}: ListenerKit) {
  const device = services.alarms;
  let isFirstPass = true;

  const pass = oneAtATime(async () => {
    if (!selectIsReady(getState())) {
      return;
    }
    const before = selectAlarmReport(getState());
    const [permission, notifications] = await Promise.all([
      device
        .permission('alarms')
        .catch(() => before.obstacle ?? ('granted' as const)),
      device.permission('notifications').catch(() => 'denied'),
    ]);

    const state = getState();
    const facts = factsIn(state, Date.now());
    const isWanted = selectAlarmsWanted(state);
    const isPermitted = permission === 'granted';
    const isOn = isWanted && isPermitted && facts.previewEnd > facts.now;
    const confirmed = before.alarms.filter(isConfirmed);
    const planned = isOn ? plannedAlarms(facts) : [];
    const alarms = await bringIntoLine(device, planned, confirmed);
    const warned = await leaveWarnings(
      device,
      isOn ? warningsFor(facts, alarms) : [],
    );
    // After the first pass, an alarm that is no longer planned went by an edit.
    const foundDamage = isFirstPass && state.saving.damagedKeys.length > 0;
    isFirstPass = false;
    const loss =
      (isWanted && lossNotice(confirmed, facts, isPermitted)) ||
      (foundDamage && damageNotice(confirmed, planned, facts));
    if (loss) {
      await device.notify(loss).catch(() => {});
    }

    // Until the user asks for alarms, a missing permission stands in nobody's way.
    const isBlocked =
      permission === 'unsupported' || (permission === 'denied' && isWanted);
    const report = {
      ...before,
      obstacle: isBlocked ? permission : undefined,
      canWarn: !isOn || (warned && notifications === 'granted'),
      alarms,
      cutoff: isOn ? cutoffOf(facts) : undefined,
    };
    if (JSON.stringify(report) !== JSON.stringify(before)) {
      dispatch(commitAutomatic([put('scheduledAlarms', report)]));
    }
    if (alarms.some(isConfirmed)) {
      await dispatch(beginPreview());
    }
  });

  listen({
    predicate: (action, current, previous) =>
      asksForPass(action) ||
      WATCHED.some(select => select(previous) !== select(current)),
    effect: pass,
  });
  return pass;
}
