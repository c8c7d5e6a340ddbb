import type { AlarmScheduler } from '../src/services/alarms';
import type {
  AlarmRequest,
  LocalNotification,
  Permission,
  PermissionTopic,
} from '../src/types/alarms';

interface AlarmOutcomes {
  /** One that `refuses` gives permission and then accepts no alarm. */
  device: 'allows' | 'denies' | 'unsupported' | 'refuses';
  /** The most alarms that it holds at once. */
  limit: number;
  notifications: boolean;
}

interface MemoryAlarms extends AlarmScheduler {
  alarms: Map<string, AlarmRequest>;
  pending: Map<string, LocalNotification>;
  shown: LocalNotification[];
}

/** Keeps requests in memory and answers at once. Nothing rings. */
export function memoryAlarms(
  chosen: () => Partial<AlarmOutcomes> = () => ({}),
): MemoryAlarms {
  const alarms = new Map<string, AlarmRequest>();
  const pending = new Map<string, LocalNotification>();
  const shown: LocalNotification[] = [];

  function permissionFor(topic: PermissionTopic): Permission {
    const { device, notifications = true } = chosen();
    if (device === 'denies' || (topic === 'notifications' && !notifications)) {
      return 'denied';
    }
    return topic === 'alarms' && device === 'unsupported' ? device : 'granted';
  }

  function waiting(): AlarmRequest[] {
    // As on Android, taking the permission away cancels every alarm.
    if (permissionFor('alarms') !== 'granted') {
      alarms.clear();
    }
    return [...alarms.values()];
  }

  return {
    alarms,
    pending,
    shown,
    permission: async topic => permissionFor(topic),
    askPermission: async topic => permissionFor(topic),
    async openSettings() {
      console.info('On a phone, this opens the system’s Settings.');
    },
    async schedule(alarm) {
      const { device, limit = 500 } = chosen();
      if (device === 'refuses' || permissionFor('alarms') !== 'granted') {
        return 'refused';
      }
      const others = waiting().filter(
        ({ id, fireAt }) => id !== alarm.id && fireAt > Date.now(),
      );
      if (others.length >= limit) {
        return 'full';
      }
      alarms.set(alarm.id, alarm);
      return 'confirmed';
    },
    async cancel(id) {
      alarms.delete(id);
    },
    held: async () => waiting().map(({ id, fireAt }) => ({ id, fireAt })),
    async notify(notification) {
      if (permissionFor('notifications') !== 'granted') {
        return;
      }
      if (notification.at === undefined) {
        shown.push(notification);
      } else {
        pending.set(notification.id, notification);
      }
    },
    async cancelNotification(id) {
      pending.delete(id);
    },
  };
}
