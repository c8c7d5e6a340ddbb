import type { RootScreens } from '../../types/navigation';

export const shiftScreens: RootScreens = {};
