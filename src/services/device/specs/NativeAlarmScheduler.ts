import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** What the user can allow or refuse. Only Android asks for `lockScreen`. */
export type Right = 'alarms' | 'notifications' | 'lockScreen';

type Scheduled = 'confirmed' | 'full' | 'refused';

type Held = { id: string; fireAt: number };

export interface Spec extends TurboModule {
  supportsAlarms(): Promise<boolean>;
  allows(right: Right): Promise<boolean>;
  /** Settles once the user has answered, whatever the answer. */
  ask(right: Right): Promise<void>;
  openSettings(right: Right): Promise<void>;
  /** `shiftStart` is a wall-clock time, such as `2027-03-10T07:00`, read in the phone's current zone. */
  schedule(
    alarmId: string,
    title: string,
    shiftStart: string,
    minutesBefore: number,
  ): Promise<Scheduled>;
  cancel(alarmId: string): Promise<void>;
  /** Re-arms whatever the system has dropped or a new zone has moved, then lists what will ring. */
  held(): Promise<Held[]>;
  /** A `showAt` in the past means now. */
  postNotification(
    notificationId: string,
    title: string,
    body: string,
    showAt: number,
  ): Promise<void>;
  cancelNotification(notificationId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AlarmScheduler');
