import ImportRotaScreen from '../../screens/sharing/ImportRotaScreen';
import ShareCardScreen from '../../screens/sharing/ShareCardScreen';
import type { RootScreens } from '../../types/navigation';

export const sharingScreens: RootScreens = {
  ShareCard: ShareCardScreen,
  ImportRota: ImportRotaScreen,
};
