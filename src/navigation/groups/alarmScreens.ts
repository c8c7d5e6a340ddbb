import AlarmPlanScreen from '../../screens/alarms/AlarmPlanScreen';
import AlarmsScreen from '../../screens/alarms/AlarmsScreen';
import type { RootScreens } from '../../types/navigation';

export const alarmScreens: RootScreens = {
  Alarms: AlarmsScreen,
  AlarmPlan: AlarmPlanScreen,
};
