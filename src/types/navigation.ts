import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Day } from './days';
import type { HelpTopic } from './help';
import type { WorkType } from './records/alarms';
import type { Duty, RotaId } from './records/rota';

type TodayRoutes = {
  Today: undefined;
};

type CalendarRoutes = {
  Calendar: undefined;
};

type MoneyRoutes = {
  Money: undefined;
  BillsCalendar: undefined;
  /** A null account is Unassigned. */
  AccountDetail: { accountId: string | null; periodsAhead?: number };
};

type SettingsRoutes = {
  Settings: undefined;
};

export type TabRoutes = {
  TodayArea: NavigatorScreenParams<TodayRoutes> | undefined;
  CalendarArea: NavigatorScreenParams<CalendarRoutes> | undefined;
  MoneyArea: NavigatorScreenParams<MoneyRoutes> | undefined;
  SettingsArea: NavigatorScreenParams<SettingsRoutes> | undefined;
};

/** Setup, the tabs, and the screens that any tab can open over the tab bar. */
type RootRoutes = {
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  /** With `shiftId` and its `date`, edits that shift. */
  ShiftEditor: { personId: RotaId; date?: Day; shiftId?: string };
  PatternEditor: {
    personId: RotaId;
    date?: Day;
    patternId?: string;
    duty?: Duty;
  };
  FillIn: { personId: RotaId; date: Day };

  People: undefined;
  AddPerson: { forOverlap: boolean } | undefined;
  PersonDetail: { personId: string };

  ShareCard: { date: Day };
  /** With `paste`, starts from the clipboard. `name` is offered for a new sender. */
  ImportRota: { personId?: string; name?: string; paste?: boolean } | undefined;

  PaySchedule: undefined;

  /** With `billId`, edits that bill: from its due date `date` on, if one is given. */
  BillEditor: { billId?: string; date?: Day; accountId?: string } | undefined;
  BillDetail: { billId: string };
  PaidNotices: undefined;
  /** Without `period`, the bill's next due date. */
  SavingsPlan: { billId: string; period?: string };

  Alarms: undefined;
  AlarmPlan: { shiftType: WorkType };
  Premium: undefined;
  Account: undefined;
  Backup: undefined;
  Help: undefined;
  HelpGuide: { topic: HelpTopic };
  About: undefined;
};

export type RootProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type RootScreens = {
  [Name in keyof RootRoutes]: ComponentType<RootProps<Name>>;
};

export type StackedRoutes = TodayRoutes &
  CalendarRoutes &
  MoneyRoutes &
  SettingsRoutes;

/** The props of a screen in one of the tabs' stacks. */
export type TabbedProps<Name extends keyof StackedRoutes> =
  CompositeScreenProps<
    NativeStackScreenProps<StackedRoutes, Name>,
    CompositeScreenProps<BottomTabScreenProps<TabRoutes>, RootProps<'Tabs'>>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
