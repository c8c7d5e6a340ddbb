import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Merge from 'lucide-react-native/icons/merge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { Provider } from '../types/account';
import type { SyncStatus } from '../types/sync';
import { TONES, type Tone } from './colors';

/** Apple and Google prescribe these colours. */
export const PROVIDER_LOOKS: Record<Provider, Tone & { edge: string }> = {
  apple: { ink: '#000000', fill: '#FFFFFF', edge: '#000000' },
  google: { ink: '#1F1F1F', fill: '#FFFFFF', edge: '#747775' },
};

export const SYNC_LOOKS: Record<SyncStatus, { icon: LucideIcon; tone: Tone }> =
  {
    off: { icon: CirclePause, tone: TONES.slate },
    asking: { icon: Merge, tone: TONES.amber },
    waiting: { icon: RefreshCw, tone: TONES.blue },
    offline: { icon: CloudOff, tone: TONES.slate },
    notSynced: { icon: CloudAlert, tone: TONES.red },
    synced: { icon: CloudCheck, tone: TONES.green },
  };
