import AboutScreen from '../../screens/settings/AboutScreen';
import BackupScreen from '../../screens/settings/BackupScreen';
import HelpGuideScreen from '../../screens/settings/HelpGuideScreen';
import HelpScreen from '../../screens/settings/HelpScreen';
import type { RootScreens } from '../../types/navigation';

export const settingsScreens: RootScreens = {
  Backup: BackupScreen,
  Help: HelpScreen,
  HelpGuide: HelpGuideScreen,
  About: AboutScreen,
};
