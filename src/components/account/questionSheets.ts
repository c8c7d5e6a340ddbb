import Cloud from 'lucide-react-native/icons/cloud';
import Copy from 'lucide-react-native/icons/copy';
import LogOut from 'lucide-react-native/icons/log-out';
import Merge from 'lucide-react-native/icons/merge';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { TONES } from '../../constants/colors';
import {
  copiesInWords,
  rivalInWords,
  unsyncedInWords,
} from '../../domain/account/syncWords';
import type { Day } from '../../types/days';
import type { SyncAnswer, SyncQuestion } from '../../types/sync';
import type { Choice } from '../common/ChoiceSheet';

interface QuestionSheet {
  title: string;
  message: string;
  options: (Omit<Choice, 'onPress'> & { answer: SyncAnswer | 'signOut' })[];
}

const ACCOUNTS = {
  answer: 'account',
  label: 'Keep the account’s',
  icon: Cloud,
  tone: TONES.blue,
} as const;

const DEVICES = {
  answer: 'device',
  label: 'Keep this device’s',
  icon: Smartphone,
  tone: TONES.cyan,
} as const;

export function sheetFor(
  question: SyncQuestion,
  today: Day,
  unsynced: number,
): QuestionSheet {
  switch (question.about) {
    case 'paySchedule':
      return {
        title: 'Which pay schedule?',
        message:
          'This device and your account have different paydays. The schedule you keep is used on all your devices.',
        options: [
          { ...ACCOUNTS, detail: rivalInWords(question.account, today) },
          { ...DEVICES, detail: rivalInWords(question.device, today) },
        ],
      };
    case 'copies':
      return {
        title: 'Added twice?',
        message: copiesInWords(question.names),
        options: [
          { ...ACCOUNTS, detail: 'Removes what was entered again here' },
          { ...DEVICES, detail: 'Replaces the account’s on all your devices' },
          {
            answer: 'both',
            label: 'Keep both',
            detail: 'They only look alike',
            icon: Copy,
          },
        ],
      };
    case 'otherAccount':
      return {
        title: 'Whose data is this?',
        message:
          'The shifts and bills on this device came from a different account. None of them has been uploaded to this one.',
        options: [
          {
            answer: 'both',
            label: 'Add them to this account',
            detail: 'They join what it already holds',
            icon: Merge,
            tone: TONES.blue,
          },
          {
            answer: 'account',
            label: 'Remove them from this device',
            detail:
              unsynced > 0
                ? `${unsyncedInWords(unsynced)} and will be lost`
                : 'The other account keeps its copy, unless it has been deleted',
            icon: Trash,
            danger: true,
          },
          {
            answer: 'signOut',
            label: 'Cancel signing in',
            detail: 'Leaves everything as it was',
            icon: LogOut,
            tone: TONES.slate,
          },
        ],
      };
  }
}
