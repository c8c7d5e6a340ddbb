import BillEditorScreen from '../../screens/money/BillEditorScreen';
import type { RootScreens } from '../../types/navigation';

export const moneyScreens: RootScreens = { BillEditor: BillEditorScreen };
