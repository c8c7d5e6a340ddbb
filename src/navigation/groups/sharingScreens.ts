import type { RootScreens } from '../../types/navigation';

export const sharingScreens: RootScreens = {};
