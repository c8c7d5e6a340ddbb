import AlarmPlanScreen from '../screens/alarms/AlarmPlanScreen';
import AlarmsScreen from '../screens/alarms/AlarmsScreen';
import BillDetailScreen from '../screens/money/BillDetailScreen';
import BillEditorScreen from '../screens/money/BillEditorScreen';
import PaidNoticesScreen from '../screens/money/PaidNoticesScreen';
import SavingsPlanScreen from '../screens/money/SavingsPlanScreen';
import PayScheduleScreen from '../screens/pay/PayScheduleScreen';
import AddPersonScreen from '../screens/people/AddPersonScreen';
import PeopleScreen from '../screens/people/PeopleScreen';
import PersonDetailScreen from '../screens/people/PersonDetailScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import AccountScreen from '../screens/settings/AccountScreen';
import BackupScreen from '../screens/settings/BackupScreen';
import HelpGuideScreen from '../screens/settings/HelpGuideScreen';
import HelpScreen from '../screens/settings/HelpScreen';
import PremiumScreen from '../screens/settings/PremiumScreen';
import ImportRotaScreen from '../screens/sharing/ImportRotaScreen';
import ShareCardScreen from '../screens/sharing/ShareCardScreen';
import FillInScreen from '../screens/shifts/FillInScreen';
import PatternEditorScreen from '../screens/shifts/PatternEditorScreen';
import ShiftEditorScreen from '../screens/shifts/ShiftEditorScreen';
import type { RootScreens } from '../types/navigation';

/** The screens that setup or any tab can open. */
export const OVER_THE_TABS: Omit<RootScreens, 'Setup' | 'Tabs'> = {
  ShiftEditor: ShiftEditorScreen,
  PatternEditor: PatternEditorScreen,
  FillIn: FillInScreen,
  People: PeopleScreen,
  AddPerson: AddPersonScreen,
  PersonDetail: PersonDetailScreen,
  ShareCard: ShareCardScreen,
  ImportRota: ImportRotaScreen,
  PaySchedule: PayScheduleScreen,
  BillEditor: BillEditorScreen,
  BillDetail: BillDetailScreen,
  PaidNotices: PaidNoticesScreen,
  SavingsPlan: SavingsPlanScreen,
  Alarms: AlarmsScreen,
  AlarmPlan: AlarmPlanScreen,
  Premium: PremiumScreen,
  Account: AccountScreen,
  Backup: BackupScreen,
  Help: HelpScreen,
  HelpGuide: HelpGuideScreen,
  About: AboutScreen,
};
