import type { RootScreens } from '../../types/navigation';

export const accountScreens: RootScreens = {};
