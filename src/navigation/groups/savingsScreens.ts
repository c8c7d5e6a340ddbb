import type { RootScreens } from '../../types/navigation';

export const savingsScreens: RootScreens = {};
