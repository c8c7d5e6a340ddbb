import type {
  AlarmRequest,
  HeldAlarm,
  LocalNotification,
  Permission,
  PermissionTopic,
  ScheduleOutcome,
} from '../types/alarms';

/** The device's alarms and local notifications. Using an id again replaces what had it. */
export interface AlarmScheduler {
  /** Never prompts. */
  permission(topic: PermissionTopic): Promise<Permission>;
  /** Prompts if the device still allows that, and settles once it is answered. */
  askPermission(topic: PermissionTopic): Promise<Permission>;
  /** Opens the page on which a refused permission can be given. */
  openSettings(): Promise<void>;

  schedule(alarm: AlarmRequest): Promise<ScheduleOutcome>;
  /** May silence the alarm if it is ringing. */
  cancel(id: string): Promise<void>;
  /** What the device will ring. It may include alarms that have begun to. */
  held(): Promise<HeldAlarm[]>;

  /** Works where alarms are unsupported. Without permission it does nothing. */
  notify(notification: LocalNotification): Promise<void>;
  /** One that has already been shown stays. */
  cancelNotification(id: string): Promise<void>;
}
