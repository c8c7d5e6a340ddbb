import BillDetailScreen from '../../screens/money/BillDetailScreen';
import BillEditorScreen from '../../screens/money/BillEditorScreen';
import PaidNoticesScreen from '../../screens/money/PaidNoticesScreen';
import type { RootScreens } from '../../types/navigation';

export const moneyScreens: RootScreens = {
  BillEditor: BillEditorScreen,
  BillDetail: BillDetailScreen,
  PaidNotices: PaidNoticesScreen,
};
