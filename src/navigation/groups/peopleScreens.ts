import type { RootScreens } from '../../types/navigation';

export const peopleScreens: RootScreens = {};
