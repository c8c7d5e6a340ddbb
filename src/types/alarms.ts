import type { Day, Time } from './days';

/** In the order in which they ring. */
export const ALARM_KINDS = ['wake', 'ready', 'leave'] as const;

export type AlarmKind = (typeof ALARM_KINDS)[number];

/** A permission that has not been asked for yet is `denied`. */
export type Permission = 'granted' | 'denied' | 'unsupported';

/** Notifications are supported everywhere. */
export type PermissionTopic = 'alarms' | 'notifications';

export interface AlarmRequest {
  id: string;
  kind: AlarmKind;
  fireAt: number;
  /**
   * The shift's wall-clock start and the real minutes before it, from which a
   * phone works `fireAt` out for whichever time zone it is in.
   */
  date: Day;
  start: Time;
  minutesBefore: number;
  title: string;
}

/** `full`: the device holds as many alarms as it can. */
export type ScheduleOutcome = 'confirmed' | 'full' | 'refused';

export interface HeldAlarm {
  id: string;
  fireAt: number;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Absent for one that is shown at once. */
  at?: number;
}
