import SavingsPlanScreen from '../../screens/money/SavingsPlanScreen';
import type { RootScreens } from '../../types/navigation';

export const savingsScreens: RootScreens = { SavingsPlan: SavingsPlanScreen };
