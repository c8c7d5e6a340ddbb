import AccountScreen from '../../screens/settings/AccountScreen';
import type { RootScreens } from '../../types/navigation';

export const accountScreens: RootScreens = { Account: AccountScreen };
