import PremiumScreen from '../../screens/settings/PremiumScreen';
import type { RootScreens } from '../../types/navigation';

export const premiumScreens: RootScreens = { Premium: PremiumScreen };
