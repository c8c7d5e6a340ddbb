import type { Permission, PermissionTopic } from '../../types/alarms';
import type { AlarmScheduler } from '../alarms';
import type { Right, Spec } from './specs/NativeAlarmScheduler';

export function alarmsOver(native: Spec, os: string): AlarmScheduler {
  // An alarm that may not cover the lock screen still rings.
  const asked: Record<PermissionTopic, Right[]> = {
    alarms: os === 'android' ? ['alarms', 'lockScreen'] : ['alarms'],
    notifications: ['notifications'],
  };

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
    return (await native.allows(topic)) ? 'granted' : 'denied';
  }

  return {
    permission,

    async askPermission(topic) {
      if ((await permission(topic)) !== 'unsupported') {
        await askUntilRefused(asked[topic]);
      }
      return permission(topic);
    },

    async openSettings() {
      const mayRing = await native.allows('alarms');
      await native.openSettings(mayRing ? 'notifications' : 'alarms');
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
