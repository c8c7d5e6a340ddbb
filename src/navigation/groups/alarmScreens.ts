import type { RootScreens } from '../../types/navigation';

export const alarmScreens: RootScreens = {};
