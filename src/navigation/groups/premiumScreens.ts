import type { RootScreens } from '../../types/navigation';

export const premiumScreens: RootScreens = {};
