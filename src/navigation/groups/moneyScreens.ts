import type { RootScreens } from '../../types/navigation';

export const moneyScreens: RootScreens = {};
