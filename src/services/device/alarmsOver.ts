import type { Permission, PermissionTopic } from '../../types/alarms';
import type { AlarmScheduler } from '../alarms';
import type { Right, Spec } from './specs/NativeAlarmScheduler';

export function alarmsOver(native: Spec, os: string): AlarmScheduler {
  const needs: Record<PermissionTopic, Right[]> = {
    // On Android the Stop button and the ringing screen both come from a notification.
    alarms: os === 'android' ? ['notifications', 'alarms'] : ['alarms'],
    notifications: ['notifications'],
  };
  // An alarm that may not cover the lock screen still rings.
  const optional: Right[] = os === 'android' ? ['lockScreen'] : [];

  async function firstMissing(rights: Right[]): Promise<Right | undefined> {
    const allowed = await Promise.all(rights.map(one => native.allows(one)));
    return rights.find((_, index) => !allowed[index]);
  }

  async function askUntilRefused(rights: Right[]): Promise<void> {
    for (const right of rights) {
      if (!(await native.allows(right))) {
        await native.ask(right);
        if (!(await native.allows(right))) {
          return;
        }
      }
    }
  }

  async function permission(topic: PermissionTopic): Promise<Permission> {
    if (topic === 'alarms' && !(await native.supportsAlarms())) {
      return 'unsupported';
    }
    return (await firstMissing(needs[topic])) ? 'denied' : 'granted';
  }

  return {
    permission,

    async askPermission(topic) {
      if (topic === 'notifications') {
        await askUntilRefused(needs.notifications);
      } else if (await native.supportsAlarms()) {
        await askUntilRefused([...needs.alarms, ...optional]);
      }
      return permission(topic);
    },

    async openSettings() {
      const missing = await firstMissing(needs.alarms);
      await native.openSettings(missing ?? 'notifications');
    },

    // Hermes keeps the old time zone until it restarts, so the phone works out the instant itself.
    schedule: ({ id, title, date, start, minutesBefore }) =>
      native.schedule(id, title, `${date}T${start}`, minutesBefore),

    cancel: id => native.cancel(id),

    held: () => native.held(),

    async notify({ id, title, body, at = 0 }) {
      if (await native.allows('notifications')) {
        await native.postNotification(id, title, body, at);
      }
    },

    cancelNotification: id => native.cancelNotification(id),
  };
}
