import BackupScreen from '../../screens/settings/BackupScreen';
import type { RootScreens } from '../../types/navigation';

export const settingsScreens: RootScreens = { Backup: BackupScreen };
