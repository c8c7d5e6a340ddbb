import type { RootScreens } from '../../types/navigation';

export const payScreens: RootScreens = {};
