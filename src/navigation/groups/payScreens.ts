import PayScheduleScreen from '../../screens/pay/PayScheduleScreen';
import type { RootScreens } from '../../types/navigation';

export const payScreens: RootScreens = { PaySchedule: PayScheduleScreen };
